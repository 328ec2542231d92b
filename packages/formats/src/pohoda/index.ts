export { isPohodaRoot, readPohoda } from './read';
export { writePohoda } from './write';
