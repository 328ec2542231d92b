import type { BotReply } from '@haler/contract/bot';
import { openScope, type FileContent, type Platform } from '../../platform';
import { loadDocumentPdf } from '../documents';

/** The PDF and the QR code that go with a reply, for channels that send them as files. */
export async function replyFiles(
  platform: Platform,
  userId: string,
  { document }: BotReply,
): Promise<FileContent[]> {
  if (!document) return [];
  const scope = await openScope(platform, { userId, companyId: document.companyId, via: 'bot' });
  const pdf = await loadDocumentPdf(scope, document.id);
  if (!document.qrPayload) return [pdf];
  const { default: qrCode } = await import('qrcode');
  const bytes = await qrCode.toBuffer(document.qrPayload, { width: 480 });
  return [pdf, { name: pdf.name.replace(/\.pdf$/, '-qr.png'), contentType: 'image/png', bytes }];
}
