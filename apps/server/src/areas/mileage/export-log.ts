import type { Trip, TripMonth } from '@haler/contract/mileage';
import {
  formatAmount,
  formatDay,
  formatDecimal,
  formatMonth,
  type Month,
  type Translated,
} from '@haler/core';
import { writeReportCsv } from '@haler/formats/report-csv';
import type { FileContent, Scope } from '../../platform';
import { getCompany } from '../companies';
import { getMonth } from './read-trips';

const TEXTS: Translated<{ title: string; columns: string; provisional: string }> = {
  en: {
    title: 'Mileage log',
    columns: 'Date|Time|Vehicle|From|To|Purpose|km|Base|Fuel|Meals|Total CZK',
    provisional: 'Provisional: this year’s official rates are not known yet.',
  },
  cs: {
    title: 'Kniha jízd',
    columns: 'Datum|Čas|Vozidlo|Odkud|Kam|Účel|km|Základní náhrada|Palivo|Stravné|Celkem Kč',
    provisional: 'Předběžné: úřední sazby pro tento rok zatím nejsou známy.',
  },
  uk: {
    title: 'Журнал поїздок',
    columns: 'Дата|Час|Авто|Звідки|Куди|Мета|км|Базова|Пальне|Добові|Разом CZK',
    provisional: 'Попередньо: офіційні ставки на цей рік ще невідомі.',
  },
  ru: {
    title: 'Журнал поездок',
    columns: 'Дата|Время|Авто|Откуда|Куда|Цель|км|Базовая|Топливо|Суточные|Итого CZK',
    provisional: 'Предварительно: официальные ставки на этот год ещё неизвестны.',
  },
};

const words = (trip: Trip) => [
  trip.startTime ? `${trip.startTime}–${trip.endTime}` : '',
  trip.plate,
  trip.from,
  trip.to,
  trip.purpose,
];
const amounts = ({ base, fuel, meal, total }: Trip['allowance']) => [base, fuel, meal, total];

function toCsv(scope: Scope, { items }: TripMonth): Buffer {
  const texts = TEXTS[scope.actor.language];
  const rows = items.map(trip => [
    trip.date,
    ...words(trip),
    trip.km.replace('.', ','),
    ...amounts(trip.allowance),
    trip.allowance.provisional ? texts.provisional : '',
  ]);
  return writeReportCsv([[...texts.columns.split('|'), ''], ...rows]);
}

/** In Czech for the tax office, with the user's language beside it. */
async function toPdf(
  scope: Scope,
  month: Month,
  { items, km, totals }: TripMonth,
): Promise<Buffer> {
  const own = TEXTS[scope.actor.language];
  const both = (czech: string, other = czech) => (czech === other ? czech : `${czech} / ${other}`);
  const figures = (distance: string, allowance: Trip['allowance']) => [
    formatDecimal(distance, 'cs'),
    ...amounts(allowance).map(amount => formatAmount(amount, 'cs')),
  ];
  const { name, ico } = await getCompany(scope);
  const { renderReport } = await import('@haler/formats/pdf-kit');
  return renderReport({
    title: both(TEXTS.cs.title, own.title),
    subtitle: `${name}, IČO ${ico} · ${formatMonth(month, 'cs')}`,
    locale: 'cs',
    landscape: true,
    createdAt: scope.platform.clock.now(),
    blocks: [
      {
        kind: 'table',
        columns: TEXTS.cs.columns.split('|').map((title, at) => ({
          title: both(title, own.columns.split('|')[at]),
          align: at < 6 ? 'left' : 'right',
        })),
        rows: items.map(trip => [
          formatDay(trip.date, 'cs'),
          ...words(trip),
          ...figures(trip.km, trip.allowance),
        ]),
        totals: ['', '', '', '', '', '', ...figures(km, totals)],
      },
      ...(totals.provisional
        ? [
            {
              kind: 'paragraph',
              tone: 'muted',
              text: both(TEXTS.cs.provisional, own.provisional),
            } as const,
          ]
        : []),
    ],
  });
}

export async function exportLog(
  scope: Scope,
  month: Month,
  format: 'pdf' | 'csv',
): Promise<FileContent> {
  const log = await getMonth(scope, month);
  const name = `kniha-jizd-${month}.${format}`;
  return format === 'csv'
    ? { name, contentType: 'text/csv', bytes: toCsv(scope, log) }
    : { name, contentType: 'application/pdf', bytes: await toPdf(scope, month, log) };
}
