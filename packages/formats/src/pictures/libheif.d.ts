// The part of libheif-js that we use; it publishes no types for it.
declare module 'libheif-js/wasm-bundle.js' {
  export interface HeifImage {
    handle: unknown;
    get_width(): number;
    get_height(): number;
    has_alpha_channel(): boolean;
    free(): void;
  }
  /** `data` is a view of the library's own memory, valid until the image is released. */
  interface Channel {
    data: Uint8Array;
    width: number;
    height: number;
    stride: number;
  }
  const libheif: {
    HeifDecoder: new () => { decoder: unknown; decode(file: Uint8Array): HeifImage[] };
    heif_colorspace: { heif_colorspace_RGB: unknown };
    heif_chroma: { heif_chroma_interleaved_RGB: unknown; heif_chroma_interleaved_RGBA: unknown };
    heif_js_decode_image2(
      handle: unknown,
      colours: unknown,
      layout: unknown,
    ): Promise<{ image?: unknown; channels?: Channel[] }>;
    heif_image_release(image: unknown): void;
    heif_context_free(context: unknown): void;
  };
  export default libheif;
}
