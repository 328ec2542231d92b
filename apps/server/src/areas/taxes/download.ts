import type { FormKey } from '@haler/contract/taxes';
import { formatAmount, formatDay, type Minor } from '@haler/core';
import type { ReportBlock } from '@haler/formats/pdf-kit';
import { AppError, loadFile, type FileContent, type Scope } from '../../platform';
import type { FormContext } from './forms/draft';
import { blocks, openForm, prepareForm, type PreparedForm } from './forms/prepare';
import { linesOf } from './view-form';

const MOST_LISTED = 2000;

const fileName = ({ form, period }: FormKey, extension: string) =>
  `${form.replace(/[A-Z]/g, '-$&').toLowerCase()}-${period}.${extension}`;

export const notReady = ({ words }: FormContext, { notes }: PreparedForm) =>
  new AppError('tax_form_not_ready', { reason: blocks(notes)?.text ?? words.say('nothingNew') });

export async function xmlFile(
  context: FormContext,
  prepared: PreparedForm,
): Promise<FileContent | null> {
  const xml = await prepared.writeXml();
  return xml === null
    ? null
    : { name: fileName(context, 'xml'), contentType: 'application/xml', bytes: Buffer.from(xml) };
}

/** The copy `forOffice` has neither our notes nor the lists of documents. */
export async function pdfFile(
  context: FormContext,
  prepared: PreparedForm,
  { forOffice = false } = {},
): Promise<FileContent> {
  const { words, company, profile, form, period, scope } = context;
  const { language, say } = words;
  const lines = linesOf(context, prepared);
  const { balance } = prepared;
  const amount = (value: Minor | null) => (value === null ? '' : formatAmount(value, language));
  const hasVat = lines.some(line => line.vat !== null);
  const figures = (one: { amount: Minor; vat: Minor | null }) => [
    amount(one.amount),
    ...(hasVat ? [amount(one.vat)] : []),
  ];
  const figureColumns = (
    hasVat ? [say('baseColumn'), say('vatColumn')] : [say('amountColumn')]
  ).map(title => ({ title, align: 'right' as const }));

  const sourceBlocks = lines.flatMap(({ label, sources }): ReportBlock[] => {
    const all = sources?.() ?? [];
    if (forOffice || all.length === 0) return [];
    const rows = all
      .slice(0, MOST_LISTED)
      .map(one => [formatDay(one.date, language), one.title, ...figures(one)]);
    return [
      { kind: 'heading', text: label },
      {
        kind: 'table',
        columns: [{ title: say('dateColumn') }, { title: say('itemColumn') }, ...figureColumns],
        rows,
      },
      ...(all.length > MOST_LISTED
        ? [
            {
              kind: 'paragraph',
              tone: 'muted',
              text: say('listCut', { shown: MOST_LISTED, count: all.length }),
            } as const,
          ]
        : []),
    ];
  });
  const facts: [string, string | null | undefined][] = [
    ['IČO', company.ico],
    ['DIČ', company.dic],
    [say('birthNumber'), forOffice ? profile.birthNumber : null],
    [say('recipient'), prepared.draft.recipient?.name],
    [say('filingKind'), forOffice ? say(prepared.kind) : null],
    [say('deadline'), formatDay(prepared.deadline, language)],
  ];
  const { renderReport } = await import('@haler/formats/pdf-kit');
  const bytes = await renderReport({
    title: words.title(form, period),
    subtitle: `${company.name}, ${company.address.street}, ${company.address.postalCode} ${company.address.city}`,
    locale: language,
    createdAt: scope.platform.clock.now(),
    blocks: [
      {
        kind: 'facts',
        rows: facts.flatMap(([label, value]) => (value ? [[label, value] as const] : [])),
      },
      {
        kind: 'table',
        columns: [{ title: say('itemColumn') }, ...figureColumns],
        rows: lines.map(line => [
          line.how && !forOffice ? `${line.label}. ${line.how}` : line.label,
          ...figures(line),
        ]),
      },
      ...(balance === null
        ? []
        : [
            {
              kind: 'paragraph',
              tone: 'strong',
              text: `${say(balance < 0 ? 'comesBack' : 'toPay')}: ${words.money(Math.abs(balance))}`,
            } as const,
          ]),
      ...(forOffice ? [] : [...prepared.notes.map(note => note.text), say('notAdvice')]).map(
        (text): ReportBlock => ({ kind: 'paragraph', tone: 'muted', text }),
      ),
      ...sourceBlocks,
    ],
  });
  return { name: fileName(context, 'pdf'), contentType: 'application/pdf', bytes };
}

export async function downloadForm(
  scope: Scope,
  key: FormKey,
  format: 'pdf' | 'xml',
): Promise<FileContent> {
  const context = await openForm(scope, key);
  const prepared = await prepareForm(context);
  if (format === 'pdf') return pdfFile(context, prepared);
  const { isNew, last } = prepared;
  const file = isNew
    ? await xmlFile(context, prepared)
    : last?.fileId && (await loadFile(scope, last.fileId));
  if (!file) throw notReady(context, prepared);
  return file;
}
