export const MAX_PAPER_PAGES = 100;
/** Above the 200 megapixels of the largest phone cameras. */
export const MAX_PAPER_MEGAPIXELS = 210;

export type PaperFault = 'unsupported' | 'broken' | 'encrypted' | 'tooLarge';

/** A receipt, invoice or letter whose file cannot be opened. */
export class PaperError extends Error {
  constructor(
    readonly reason: PaperFault,
    message: string,
  ) {
    super(message);
    this.name = 'PaperError';
  }
}

export type PaperKind = 'pdf' | 'picture' | 'heic' | 'zip' | 'xml';

const SIGNATURES: [PaperKind, RegExp][] = [
  ['picture', /^(\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP|II\*\0|MM\0\*|GIF8|[^]{4}ftypavif)/],
  ['heic', /^[^]{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/],
  ['zip', /^PK/],
  ['pdf', /%PDF-/],
  ['xml', /^(\xef\xbb\xbf|\xff\xfe|\xfe\xff\0)?[\s\0]*</],
];

/** Goes by the first bytes, because names and declared types are often wrong. */
export function paperKind(bytes: Uint8Array): PaperKind {
  const start = Buffer.from(bytes.subarray(0, 1024)).toString('latin1');
  const kind = SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
  if (!kind) throw new PaperError('unsupported', 'The file is not a picture, a PDF or ISDOC');
  return kind;
}
