import type { BotCard } from '@haler/contract/bot';
import { DOCUMENT_TYPE_NAMES, type DocumentDetail } from '@haler/contract/documents';
import { formatAmount, formatDecimal } from '@haler/core';
import { amountDue, originalNumberOf, type PricedLine } from '@haler/core/documents';
import type { Chat } from '../chat';
import type { DocumentTask } from '../state';
import type { TextKey } from '../texts';

const DOUBTS: Record<string, TextKey> = {
  type: 'checkType',
  customer: 'checkCustomer',
  lines: 'checkLines',
  currency: 'checkCurrency',
  dueDate: 'checkDueDate',
  vat: 'checkVat',
  language: 'checkLanguage',
  recurring: 'checkRecurring',
};

function lineRow(chat: Chat, line: PricedLine, currency: string) {
  const { language } = chat;
  const count = [formatDecimal(line.qty, language), line.unit].filter(Boolean).join(' ');
  const times =
    /^-?1$/.test(line.qty) && !line.unit
      ? ''
      : `, ${count} × ${formatAmount(line.unitPrice, language, { short: true })}`;
  const discount = line.discountPercent
    ? `, −${formatDecimal(line.discountPercent, language)} %`
    : '';
  return { label: line.text + times + discount, value: chat.money(line.amount, currency) };
}

/** Everything that a yes agrees to. */
export function draftCard(
  chat: Chat,
  task: DocumentTask,
  { frozen, content, origin, review }: DocumentDetail,
): Omit<BotCard, 'footer'> {
  const { totals, currency, dueDate, type } = frozen;
  const money = (amount: number) => chat.money(amount, currency);
  const typeName = DOCUMENT_TYPE_NAMES[type][chat.language];
  const vatLabel = frozen.priceMode === 'gross' ? 'vatIncluded' : 'vatAdded';
  const original = originalNumberOf(frozen);
  const facts = [
    frozen.customer?.name,
    original && chat.text('toOriginal', { number: original }),
    content.issueDate && chat.text('dated', { date: chat.day(frozen.issueDate) }),
    content.taxableDate && chat.text('supplied', { date: chat.day(content.taxableDate) }),
    dueDate && chat.text(type === 'quote' ? 'validUntil' : 'due', { date: chat.day(dueDate) }),
    content.language && chat.text(`language_${content.language}`),
    content.variableSymbol && `VS ${content.variableSymbol}`,
    origin?.recurring && chat.text(origin.recurring),
  ];
  const saidVat = content.priceMode === 'net' || frozen.treatment !== 'nonPayer';
  const problems =
    review?.problems.filter(problem => problem.code !== 'register_note_missing') ?? [];
  return {
    title: chat.text('draftTitle', {
      type: chat.language === 'en' ? typeName.toLowerCase() : typeName,
    }),
    subtitle: facts.filter(Boolean).join(' · '),
    rows: [
      ...frozen.lines.map(line => lineRow(chat, line, currency)),
      ...totals.rates
        .filter(({ vat }) => vat !== 0)
        .map(({ rate, vat }) => ({ label: chat.text(vatLabel, { rate }), value: money(vat) })),
      ...(totals.deducted
        ? [{ label: chat.text('deducted'), value: money(-totals.deducted) }]
        : []),
      ...(frozen.carriedOver
        ? [{ label: frozen.carriedOver.number, value: money(-frozen.carriedOver.amount) }]
        : []),
      ...(task.to ? [{ label: chat.text('sendTo'), value: task.to }] : []),
    ],
    total: { label: chat.text('total'), value: money(amountDue(frozen)) },
    warnings: [
      ...(origin?.doubtful ?? []).flatMap(field => (DOUBTS[field] ? chat.text(DOUBTS[field]) : [])),
      ...(saidVat && frozen.treatment !== 'domestic' && review ? [review.treatmentReason] : []),
      ...problems.map(problem => problem.text),
    ],
  };
}

/** Differs whenever the draft, its customer or the company's VAT status would change the summary. */
export const fingerprint = ({ version, frozen }: DocumentDetail) =>
  JSON.stringify([
    version,
    frozen.customer?.name,
    frozen.customer?.email,
    frozen.dueDate,
    frozen.currency,
    frozen.totals.payable,
    frozen.totals.vat,
  ]);
