export { loadOcrModels, type OcrModels } from './models';
export { readPicture } from './read-picture';
export { readProse } from './read-prose';
export { OCR_THREADS, serveNetwork } from './threads';
