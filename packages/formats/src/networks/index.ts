// Apart from the OCR code, so that a thread loads nothing but the runtime.
export * from './network';
export * from './threads';
