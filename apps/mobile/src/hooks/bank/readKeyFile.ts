import type { LocalFile } from '../../types/files';

const MAX_KEY_BYTES = 30_000;

/** A small file's contents; null if it is too large to be a key. */
export async function readKeyFile(file: LocalFile, as: 'text' | 'base64'): Promise<string | null> {
  const blob = file.blob ?? (await (await fetch(file.uri)).blob());
  if (blob.size > MAX_KEY_BYTES) return null;
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = reject;
    if (as === 'text') reader.readAsText(blob);
    else reader.readAsDataURL(blob);
  });
  const result = String(reader.result);
  return as === 'text' ? result : result.slice(result.indexOf(',') + 1);
}
