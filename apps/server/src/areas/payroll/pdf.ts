import { PAY_FIGURES, PAY_FIGURE_NAMES } from '@haler/contract/payroll';
import {
  formatDay,
  formatIban,
  formatMoney,
  formatMonth,
  ibanToCzechAccount,
  type Minor,
  type Translated,
} from '@haler/core';
import {
  insurerLabel,
  runPayments,
  runTotals,
  type PayFigures,
  type Payslip,
} from '@haler/core/payroll';
import type { ReportBlock } from '@haler/formats/pdf-kit';
import { found, type FileContent, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { loadRun } from './runs';
import { TEXTS } from './texts';

const crowns = (amount: Minor) => formatMoney(amount, 'CZK', 'cs');
const accountOf = (iban: string | null) =>
  iban ? (ibanToCzechAccount(iban) ?? formatIban(iban)) : '–';

/** In Czech, with the user's language beside it. The summary has what the employer's reports ask for. */
export async function payrollPdf(
  scope: Scope,
  runId: string,
  employeeId?: string,
): Promise<FileContent> {
  const { month, slips } = await loadRun(scope, runId);
  const say = (text: Translated) => [...new Set([text.cs, text[scope.actor.language]])].join(' / ');
  const rowsOf = (figures: PayFigures) =>
    PAY_FIGURES.map(figure => [say(PAY_FIGURE_NAMES[figure]), crowns(figures[figure])] as const);
  const blocksOf = (slip: Payslip): ReportBlock[] => [
    { kind: 'heading', text: slip.name },
    {
      kind: 'facts',
      rows: [
        [say(TEXTS.salary), crowns(slip.salary)],
        [say(TEXTS.extra), crowns(slip.extra)],
        ...rowsOf(slip),
        [say(TEXTS.insurer), insurerLabel(slip.insurer)],
        [say(TEXTS.account), accountOf(slip.account)],
      ],
    },
    {
      kind: 'paragraph',
      tone: 'strong',
      align: 'right',
      text: `${say(PAY_FIGURE_NAMES.net)}: ${crowns(slip.net)}`,
    },
  ];
  const summary = (): ReportBlock[] => [
    { kind: 'facts', rows: rowsOf(runTotals(slips)) },
    {
      kind: 'table',
      columns: [
        { title: say(TEXTS.payee) },
        { title: say(TEXTS.account) },
        { title: say(TEXTS.due) },
        { title: 'CZK', align: 'right' },
      ],
      rows: runPayments(month, slips).map(one => [
        one.payee,
        accountOf(one.account),
        formatDay(one.dueDate, 'cs'),
        crowns(one.amount),
      ]),
    },
    ...slips.flatMap(blocksOf),
  ];
  const { name, ico } = await getCompany(scope);
  const { renderReport } = await import('@haler/formats/pdf-kit');
  const bytes = await renderReport({
    title: say(employeeId ? TEXTS.payslip : TEXTS.summary),
    subtitle: `${name}, IČO ${ico} · ${formatMonth(month, 'cs')}`,
    locale: 'cs',
    createdAt: scope.platform.clock.now(),
    blocks: employeeId
      ? blocksOf(found(slips.find(slip => slip.employeeId === employeeId)))
      : summary(),
  });
  return {
    name: `${employeeId ? 'vyplatni-paska' : 'rekapitulace-mezd'}-${month}.pdf`,
    contentType: 'application/pdf',
    bytes,
  };
}
