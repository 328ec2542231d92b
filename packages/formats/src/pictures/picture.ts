import sharp, { type Sharp } from 'sharp';

/** One byte a pixel, row by row; 0 is black. */
export interface GreyPicture {
  data: Uint8Array;
  width: number;
  height: number;
}

export const editPicture = ({ data, width, height }: GreyPicture): Sharp =>
  sharp(data, { raw: { width, height, channels: 1 } });

export async function toGrey(edited: Sharp): Promise<GreyPicture> {
  const { data, info } = await edited
    .toColourspace('b-w')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** The factor that brings a picture within a number of pixels; it never enlarges. */
export const shrinkFactor = (width: number, height: number, pixels: number) =>
  Math.min(1, Math.sqrt(pixels / (width * height)));
