import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { editPicture, type GreyPicture } from '../pictures';

/** Scanned Czech prose with its diacritics, a text for each picture. Slower than `readPicture`. */
export async function readProse(pictures: Iterable<GreyPicture>): Promise<string[]> {
  const { createWorker, OEM } = await import('tesseract.js');
  const data = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/ces'));
  // Without these two options the library fetches its data from a CDN and caches it on disk.
  const tesseract = await createWorker('ces', OEM.LSTM_ONLY, {
    langPath: join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  try {
    const texts: string[] = [];
    for (const picture of pictures) {
      const png = await editPicture(picture).normalise().png({ compressionLevel: 1 }).toBuffer();
      texts.push((await tesseract.recognize(png, { rotateAuto: true })).data.text.trim());
    }
    return texts;
  } finally {
    await tesseract.terminate();
  }
}
