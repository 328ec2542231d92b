export { loadOcrModels, type OcrModels } from './models';
export { readPicture } from './read-picture';
export { readProse } from './read-prose';
