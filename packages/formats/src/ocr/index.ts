export { readPicture } from './read-picture';
export { readProse } from './read-prose';
