import { unzipSync } from 'fflate';
import { PaperError, paperKind } from '../paper';
import { withPdf, type OpenPdf } from '../pdf-reading';
import { elementAt, readXml, XmlError, type XmlElement } from '../xml';
import { parseIsdocInvoice } from './parse-invoice';
import type { IsdocInvoice } from './types';

export { parseIsdocInvoice };

const MAX_UNZIPPED_BYTES = 20 * 1024 * 1024;

export const isIsdocRoot = (root: XmlElement) =>
  root.name === 'Invoice' && (root.namespace === '' || root.namespace.includes('isdoc.cz'));

function xmlOf(bytes: Uint8Array): XmlElement {
  try {
    return readXml(bytes);
  } catch (error) {
    throw error instanceof XmlError ? new PaperError('broken', error.message) : error;
  }
}

function fromXml(bytes: Uint8Array): IsdocInvoice | null {
  const root = xmlOf(bytes);
  return isIsdocRoot(root) ? parseIsdocInvoice(root) : null;
}

/** An `.isdocx` names its main file in a manifest. Version 5 has none, and one `.isdoc`. */
function fromArchive(bytes: Uint8Array): IsdocInvoice | null {
  let unzipped = 0;
  let files: Record<string, Uint8Array>;
  try {
    files = unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        if (!/(^manifest\.xml|\.isdoc)$/i.test(name)) return false;
        unzipped += originalSize;
        return unzipped <= MAX_UNZIPPED_BYTES;
      },
    });
  } catch {
    throw new PaperError('broken', 'The archive is damaged');
  }
  if (unzipped > MAX_UNZIPPED_BYTES) throw new PaperError('tooLarge', 'The archive is too large');
  const { 'manifest.xml': manifest, ...documents } = files;
  const named = manifest && elementAt(xmlOf(manifest), 'maindocument')?.attributes.filename;
  const [only, another] = Object.values(documents);
  const main = Object.entries(documents).find(([name]) => name === named)?.[1];
  const chosen = main ?? (another ? undefined : only);
  return chosen ? fromXml(chosen) : null;
}

/** A damaged attachment is passed over, since the pages can still be read. */
export function attachedIsdoc(pdf: OpenPdf): IsdocInvoice | null {
  for (const { bytes } of pdf.attachments(/\.(isdocx?|xml)$/i)) {
    try {
      const invoice = paperKind(bytes) === 'zip' ? fromArchive(bytes) : fromXml(bytes);
      if (invoice) return invoice;
    } catch (error) {
      if (!(error instanceof PaperError)) throw error;
    }
  }
  return null;
}

/** Reads `.isdoc`, `.isdocx` or a PDF with one attached; null for a sound file that is none. */
export async function readIsdoc(bytes: Uint8Array): Promise<IsdocInvoice | null> {
  const kind = paperKind(bytes);
  if (kind === 'pdf') return withPdf(bytes, attachedIsdoc);
  if (kind === 'zip') return fromArchive(bytes);
  return kind === 'xml' ? fromXml(bytes) : null;
}
