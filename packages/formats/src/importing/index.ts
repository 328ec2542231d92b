export { fromIsdoc } from './from-isdoc';
export * from './read-upload';
