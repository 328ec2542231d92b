import { LEDGER_WORDS, type LedgerExport, type LedgerWord } from '@haler/contract/ledger';
import { formatAmount, formatDay, sumBy, type Minor } from '@haler/core';
import { balanceSheet, profitAndLoss } from '@haler/core/ledger';
import { writeReportCsv } from '@haler/formats/report-csv';
import { AppError, type FileContent, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { requireComplete } from './catch-up';
import { listEntries } from './journal';
import { trialBalance } from './trial-balance';

/** A number is an amount. The first row is the header. */
type Rows = (string | Minor)[][];
type Say = (word: LedgerWord) => string;

const MOST_ENTRIES = { pdf: 2000, csv: 200_000 };
const FIGURES = ['opening', 'debit', 'credit', 'closing'] as const;

async function journalRows(scope: Scope, query: LedgerExport, say: Say): Promise<Rows> {
  const limit = MOST_ENTRIES[query.format];
  const { items, nextCursor } = await listEntries(scope, { ...query, limit });
  if (nextCursor) throw new AppError('ledger_too_long', { rows: limit });
  const rows = items
    .reverse()
    .flatMap(({ number, date, kind, text, reverses, lines }) =>
      lines.map(({ debit, credit, amount }) => [
        String(number),
        date,
        `${reverses ? `${say('reverses')} ${reverses} · ` : ''}${say(kind)}: ${text}`,
        debit,
        credit,
        amount,
      ]),
    );
  const header = ['#', say('date'), say('text'), say('debit'), say('credit'), 'CZK'];
  if (!query.account) return [header, ...rows];
  const totals = (await trialBalance(scope, query)).find(one => one.code === query.account);
  const balance = (word: LedgerWord, amount = 0) => ['', '', say(word), '', '', amount];
  return [
    header,
    balance('openingBalance', totals?.opening),
    ...rows,
    balance('closingBalance', totals?.closing),
  ];
}

async function statementRows(scope: Scope, query: LedgerExport, say: Say): Promise<Rows> {
  const accounts = await trialBalance(scope, query);
  const header = [say('account'), say('text')];
  if (query.report === 'trialBalance')
    return [
      [...header, say('openingBalance'), say('debit'), say('credit'), say('closingBalance')],
      ...accounts.map(one => [one.code, one.name, ...FIGURES.map(figure => one[figure])]),
      ['', say('total'), ...FIGURES.map(figure => sumBy(accounts, one => one[figure]))],
    ];
  const total = (word: LedgerWord, amount: Minor) => ['', say(word).toUpperCase(), amount];
  const section = (word: LedgerWord, part: ReturnType<typeof profitAndLoss>['costs']) => [
    ...part.items.map(one => [one.code, one.name, one.amount]),
    total(word, part.total),
  ];
  if (query.report === 'profitAndLoss') {
    const { revenue, costs, profit } = profitAndLoss(accounts);
    return [
      [...header, 'CZK'],
      ...section('revenue', revenue),
      ...section('costs', costs),
      total('result', profit),
    ];
  }
  const { assets, equity, liabilities, result, funding } = balanceSheet(accounts);
  return [
    [...header, 'CZK'],
    ...section('assets', assets),
    ...section('equity', equity),
    total('result', result),
    ...section('liabilities', liabilities),
    total('funding', funding),
  ];
}

export async function exportReport(scope: Scope, query: LedgerExport): Promise<FileContent> {
  await requireComplete(scope);
  const { report, format, from, to, account } = query;
  const { language } = scope.actor;
  const say: Say = word => LEDGER_WORDS[word][language];
  const rows = await (report === 'journal' ? journalRows : statementRows)(scope, query, say);
  const name = `${[report, account].filter(Boolean).join('-')}.${format}`;
  if (format === 'csv') return { name, contentType: 'text/csv', bytes: writeReportCsv(rows) };

  const [header = [], ...body] = rows;
  const company = await getCompany(scope);
  const period = [
    from > '1900-01-01' && report !== 'balanceSheet' && from,
    to < '9999-12-31' && to,
  ].flatMap(day => (day ? formatDay(day, language) : []));
  const { renderReport } = await import('@haler/formats/pdf-kit');
  const bytes = await renderReport({
    title: [say(report), account].filter(Boolean).join(' '),
    subtitle: [`${company.name}, IČO ${company.ico}`, period.join(' – ')]
      .filter(Boolean)
      .join(' · '),
    locale: language,
    createdAt: scope.platform.clock.now(),
    blocks: [
      {
        kind: 'table',
        columns: header.map((title, at) => ({
          title: String(title),
          align: typeof body[0]?.[at] === 'number' ? 'right' : 'left',
        })),
        rows: body.map(row =>
          row.map(cell => (typeof cell === 'number' ? formatAmount(cell, language) : cell)),
        ),
      },
    ],
  });
  return { name, contentType: 'application/pdf', bytes };
}
