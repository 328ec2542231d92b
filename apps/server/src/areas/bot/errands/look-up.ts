import { warningText } from '@haler/contract/register';
import { lookUpSubject, searchRegister } from '../../register';
import type { Chat } from '../chat';

/** What the business register says of a name or an IČO. */
export async function lookUp(chat: Chat, query: string): Promise<void> {
  const { outcome, hits } = await searchRegister(chat.scope, query.slice(0, 200));
  const [first] = hits;
  if (!first)
    return chat.say(
      outcome === 'unknown'
        ? 'registerSilent'
        : outcome === 'tooMany'
          ? 'registerTooMany'
          : 'registerEmpty',
      { query },
    );
  const { subject } =
    hits.length === 1 ? await lookUpSubject(chat.scope, first.number) : { subject: null };
  if (!subject) {
    const lines = hits
      .slice(0, 5)
      .map(({ name, town, number }) => `• ${name}, ${town} (${number})`);
    return void chat.replies.push({ text: [chat.text('registerHits'), ...lines].join('\n') });
  }
  const { name, address, ico, dic, vatStatus, warnings } = subject;
  const lines = [
    name,
    [address.street, `${address.postalCode} ${address.city}`.trim()].filter(Boolean).join(', '),
    [ico && `IČO ${ico}`, dic && `DIČ ${dic}`, vatStatus && chat.text(`status_${vatStatus}`)]
      .filter(Boolean)
      .join(' · '),
    ...warnings.map(warning => `⚠ ${warningText(warning, chat.language).title}`),
  ];
  chat.replies.push({ text: lines.filter(Boolean).join('\n') });
}
