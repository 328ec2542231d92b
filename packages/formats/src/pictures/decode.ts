import sharp, { type Sharp } from 'sharp';
import { MAX_PAPER_MEGAPIXELS, PaperError, paperKind } from '../paper';
import { withHeic } from './heic';
import { shrinkFactor, toGrey, type GreyPicture } from './picture';

/** An A4 page at about 230 dpi: enough for its small print. */
export const READING_PIXELS = 5_000_000;
/** HEIC cannot be shrunk while it is decoded. This is above an iPhone's 48 megapixels. */
const MAX_HEIC_MEGAPIXELS = 52;

interface Size {
  width: number;
  height: number;
}

function refuseAbove(megapixels: number, { width, height }: Size) {
  if (width * height > megapixels * 1e6) {
    throw new PaperError('tooLarge', `The picture has more than ${megapixels} megapixels`);
  }
}

async function withPicture<T>(
  bytes: Uint8Array,
  pixels: number,
  finish: (upright: Sharp) => Promise<T>,
): Promise<T> {
  const shrink = async (image: Sharp) => {
    const size = (await image.metadata()).autoOrient;
    refuseAbove(MAX_PAPER_MEGAPIXELS, size);
    const width = Math.ceil(size.width * shrinkFactor(size.width, size.height, pixels));
    return finish(image.autoOrient().resize({ width }).flatten({ background: 'white' }));
  };
  try {
    return await (paperKind(bytes) === 'heic'
      ? withHeic(bytes, size => refuseAbove(MAX_HEIC_MEGAPIXELS, size), shrink)
      : shrink(sharp(bytes, { limitInputPixels: false, failOn: 'error' })));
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
