import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { NETWORK_THREADS, openNetwork, openOnThreads, type Network } from '../networks';

/** PP-OCRv4, as `tools/ocr-networks` writes it into a folder. */
export const OCR_FILES = {
  detector: 'detector.onnx',
  recogniser: 'recogniser.onnx',
  alphabet: 'alphabet.json',
};

export interface OcrModels {
  detect: Network;
  /** It knows Latin letters but no háčky, and reads several strips at once. */
  recognize: Network;
  /** What each of the recogniser's classes stands for: "nothing here" first, a space last. */
  alphabet: string[];
}

/** `threadProgram` is a file that calls `serveNetwork`. */
export async function loadOcrModels(folder: string, threadProgram: string): Promise<OcrModels> {
  return {
    recognize: openOnThreads(join(folder, OCR_FILES.recogniser), threadProgram),
    detect: await openNetwork(join(folder, OCR_FILES.detector), NETWORK_THREADS),
    alphabet: JSON.parse(readFileSync(join(folder, OCR_FILES.alphabet), 'utf8')) as string[],
  };
}
