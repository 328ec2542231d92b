import type { LocalFile, PickOptions } from '../../types/files';

const TYPES = { image: 'image/*,.heic', pdf: 'application/pdf' };

export const toLocalFile = (blob: File): LocalFile => ({
  name: blob.name,
  type: blob.type,
  size: blob.size,
  uri: URL.createObjectURL(blob),
  blob,
});

export function chooseInBrowser(settings: {
  accept: string;
  multiple?: boolean;
  capture?: string;
}): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, settings);
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve(Array.from(input.files ?? [], toLocalFile));
    input.click();
  });
}

export const pickFiles = ({ kinds = [], multiple = false }: PickOptions = {}) =>
  chooseInBrowser({ accept: kinds.map(kind => TYPES[kind]).join(), multiple });

/** The share sheet on a phone's browser; a download elsewhere. */
export async function shareFile({ uri, name, type, blob }: LocalFile): Promise<boolean> {
  const files = blob ? [new File([blob], name, { type })] : [];
  if (matchMedia('(pointer: coarse)').matches && navigator.canShare?.({ files })) {
    try {
      await navigator.share({ files });
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return false;
    }
  }
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return true;
}
