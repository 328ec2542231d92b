// What a document says, whatever it is printed on: the PDF, the public page and ISDOC share it.
export * from './facts';
export * from './labels';
export * from './legal';
