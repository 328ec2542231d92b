import sharp, { type Sharp } from 'sharp';
import { MAX_PAPER_MEGAPIXELS, PaperError, paperKind } from '../paper';
import { shrinkFactor, toGrey, type GreyPicture } from './picture';

/** An A4 page at about 230 dpi: enough for its small print. */
export const READING_PIXELS = 5_000_000;
/** HEIC cannot be shrunk while it is decoded. This is above an iPhone's 48 megapixels. */
const MAX_HEIC_MEGAPIXELS = 52;

interface Size {
  width: number;
  height: number;
}

/** What heic-decode 2.1 gives; its published types lack the sizes and `dispose`. */
type HeicImages = (Size & { decode(): Promise<Size & { data: Uint8ClampedArray }> })[] & {
  dispose(): void;
};

function refuseAbove(megapixels: number, { width, height }: Size) {
  if (width * height > megapixels * 1e6) {
    throw new PaperError('tooLarge', `The picture has more than ${megapixels} megapixels`);
  }
}

async function openHeic(bytes: Uint8Array): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const images = (await decode.all({ buffer: bytes })) as unknown as HeicImages;
  try {
    const [first] = images;
    if (!first) throw new PaperError('broken', 'The HEIC file holds no picture');
    refuseAbove(MAX_HEIC_MEGAPIXELS, first);
    const { data, width, height } = await first.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function withPicture<T>(
  bytes: Uint8Array,
  pixels: number,
  finish: (upright: Sharp) => Promise<T>,
): Promise<T> {
  try {
    const image =
      paperKind(bytes) === 'heic'
        ? await openHeic(bytes)
        : sharp(bytes, { limitInputPixels: false, failOn: 'error' });
    const size = (await image.metadata()).autoOrient;
    refuseAbove(MAX_PAPER_MEGAPIXELS, size);
    const width = Math.ceil(size.width * shrinkFactor(size.width, size.height, pixels));
    return await finish(image.autoOrient().resize({ width }).flatten({ background: 'white' }));
  } catch (error) {
    throw error instanceof PaperError ? error : new PaperError('broken', 'The picture is damaged');
  }
}

/** JPEG, PNG, WebP or HEIC, turned as its camera noted. */
export const decodePicture = (bytes: Uint8Array): Promise<GreyPicture> =>
  withPicture(bytes, READING_PIXELS, toGrey);

/** A JPEG for the screen, without the camera's notes of place and time. */
export const pictureAsJpeg = (bytes: Uint8Array, pixels: number): Promise<Buffer> =>
  withPicture(bytes, pixels, upright => upright.jpeg({ quality: 80 }).toBuffer());
