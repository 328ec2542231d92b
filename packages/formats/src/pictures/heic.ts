import sharp, { type Sharp } from 'sharp';
import { PaperError } from '../paper';

/**
 * Lends the file's first picture to `use`, if `check` does not throw at its size. The pixels stay
 * in the decoder's memory, since a copy of 48 megapixels would take the reader past 1 GB.
 */
export async function withHeic<T>(
  bytes: Uint8Array,
  check: (size: { width: number; height: number }) => void,
  use: (image: Sharp) => Promise<T>,
): Promise<T> {
  const { default: heif } = await import('libheif-js/wasm-bundle.js');
  const file = new heif.HeifDecoder();
  const images = file.decode(bytes);
  let decoded;
  try {
    const [first] = images;
    if (!first) throw new PaperError('broken', 'The HEIC file holds no picture');
    check({ width: first.get_width(), height: first.get_height() });
    const channels = first.has_alpha_channel() ? 4 : 3;
    decoded = await heif.heif_js_decode_image2(
      first.handle,
      heif.heif_colorspace.heif_colorspace_RGB,
      heif.heif_chroma[`heif_chroma_interleaved_${channels === 4 ? 'RGBA' : 'RGB'}`],
    );
    if (!decoded.channels?.[0]) throw new PaperError('broken', 'The HEIC picture is damaged');
    const { data, width, height, stride } = decoded.channels[0];
    // The decoder pads its rows.
    const row = width * channels;
    for (let y = 1; y < height && stride > row; y++)
      data.copyWithin(y * row, y * stride, y * stride + row);
    return await use(sharp(data.subarray(0, row * height), { raw: { width, height, channels } }));
  } finally {
    if (decoded?.image) heif.heif_image_release(decoded.image);
    for (const image of images) image.free();
    heif.heif_context_free(file.decoder);
  }
}
