import type { Company } from '@haler/contract/companies';
import { AppError, storeFile, type Scope } from '../../platform';
import { changeCompany } from './change-company';

const FORMATS = ['png', 'jpeg', 'webp'];
// Sharp in print at the size of a letterhead, and small enough to be in every PDF.
const BOX = { width: 720, height: 360, fit: 'inside', withoutEnlargement: true } as const;

async function toPrintablePng(bytes: Uint8Array): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    const picture = sharp(bytes, { limitInputPixels: 50_000_000 });
    if (FORMATS.includes((await picture.metadata()).format)) {
      return await picture
        .rotate()
        .resize(BOX)
        .flatten({ background: 'white' })
        .toColourspace('srgb')
        .png()
        .toBuffer();
    }
  } catch {
    // Told below, like a picture of another format.
  }
  throw new AppError('logo_unreadable');
}

/** The old logo's file stays, because issued documents name it. */
export async function setLogo(scope: Scope, picture: Uint8Array): Promise<Company> {
  const logo = { name: 'logo.png', contentType: 'image/png', bytes: await toPrintablePng(picture) };
  return changeCompany(scope, async () => ({ logoFileId: (await storeFile(scope, logo)).id }));
}

export const removeLogo = (scope: Scope) =>
  changeCompany(scope, async () => ({ logoFileId: null }));
