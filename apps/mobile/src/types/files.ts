/** A file on this device: picked, photographed or downloaded. */
export interface LocalFile {
  name: string;
  type: string;
  /** Can be given to an `Image`. */
  uri: string;
  size?: number;
  /** The contents, in a browser. */
  blob?: Blob;
}

export interface PickOptions {
  /** Any file when left out. */
  kinds?: readonly ('image' | 'pdf')[];
  multiple?: boolean;
}
