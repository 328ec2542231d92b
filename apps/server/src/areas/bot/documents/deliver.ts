import type { BotReply } from '@haler/contract/bot';
import { DOCUMENT_TYPE_NAMES } from '@haler/contract/documents';
import { amountDue } from '@haler/core/documents';
import { publicLink, currentQr, getIssuedDocument } from '../../documents';
import type { Chat } from '../chat';

/** An issued document with its PDF, QR code and link. */
export async function documentReply(
  chat: Chat,
  id: string,
  key: 'issued' | 'document',
): Promise<BotReply> {
  const { scope } = chat;
  const document = await getIssuedDocument(scope, id);
  const { number, currency, frozen } = document;
  const link = publicLink(scope.platform, document);
  chat.state.lastDocumentId = id;
  const heading = chat.text(key, {
    title: `${DOCUMENT_TYPE_NAMES[document.type][chat.language]} ${number}`,
    facts: [frozen.customer?.name, chat.money(amountDue(frozen), currency)]
      .filter(Boolean)
      .join(', '),
  });
  return {
    text: link ? `${heading}\n${link}` : heading,
    document: {
      id,
      companyId: scope.companyId,
      number,
      link,
      qrPayload: currentQr(document, scope.today()),
    },
  };
}
