import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { GreyPicture } from './picture';

let prepared = false;

// Without its own copy of the program, the library would fetch one from a CDN.
function prepare() {
  const path = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(path)).buffer } });
  prepared = true;
}

export async function readQrCodes({ data, width, height }: GreyPicture): Promise<string[]> {
  if (!prepared) prepare();
  const portableGreymap = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), data]);
  const found = await readBarcodes(portableGreymap, {
    formats: ['QRCode'],
    tryInvert: false,
    maxNumberOfSymbols: 4,
  });
  return found.filter(code => code.isValid).map(code => code.text);
}
