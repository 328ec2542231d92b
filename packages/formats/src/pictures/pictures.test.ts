import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodePicture, editPicture, READING_PIXELS, readQrCodes } from '.';

const heic = readFileSync(new URL('payment-code.heic', import.meta.url));

test.each(['heic', 'jpeg', 'png', 'webp'])('a QR code is read from %s', async format => {
  const bytes =
    format === 'heic'
      ? heic
      : await editPicture(await decodePicture(heic))
          .toFormat(format)
          .toBuffer();
  expect(await readQrCodes(await decodePicture(bytes))).toEqual(['SPD*1.0*AM:484.00']);
});

test('a photo is turned as its camera noted, and shrunk', async () => {
  const photo = sharp({ create: { width: 4000, height: 2000, channels: 3, background: 'white' } });
  const { width, height } = await decodePicture(
    await photo.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(height / width).toBeCloseTo(2);
  expect((width * height) / READING_PIXELS).toBeCloseTo(1);
});

test('what is see-through counts as white paper', async () => {
  const clear = sharp({ create: { width: 4, height: 4, channels: 4, background: '#0000' } });
  expect([...(await decodePicture(await clear.png().toBuffer())).data]).toEqual(
    Array(16).fill(255),
  );
});

test('a damaged HEIC file is refused', async () => {
  await expect(decodePicture(heic.subarray(0, 200))).rejects.toMatchObject({ reason: 'broken' });
});
