import { czechAccountToIban, normalizeDic, parseBankAccount, type Day } from '@haler/core';
import type { VatStatus } from '@haler/core/companies';
import {
  XmlError,
  descendants,
  elementAt,
  elementsAt,
  readXml,
  textAt,
  type XmlElement,
} from '@haler/formats/xml';
import {
  found,
  unknown,
  unreadable,
  type Found,
  type Reply,
  type Unknown,
} from '../registers/answer';

export interface VatEntry {
  dic: string;
  status: VatStatus;
  group: boolean;
  unreliable: boolean;
  unreliableSince: Day | null;
  /** IBANs, with the last day on which each is published. */
  accounts: { iban: string; until: Day | null }[];
  taxOffice: string | null;
  /** In capitals and cut short: good for finding the business in ARES, never for a form. */
  searchName: string | null;
  searchTown: string | null;
}

const STATUSES = new Map<string | undefined, VatStatus>([
  ['PLATCE_DPH', 'payer'],
  ['SKUPINA_DPH', 'payer'],
  ['IDENTIFIKOVANA_OSOBA', 'identified'],
  ['NESPOLEHLIVA_OSOBA', 'nonPayer'],
  ['NENALEZEN', 'nonPayer'],
]);
const OUTAGES = new Map([
  ['2', 'nightly maintenance'],
  ['3', 'service unavailable'],
]);

function readAccount(account: XmlElement) {
  const czech = elementAt(account, 'standardniUcet')?.attributes;
  const iban = czech
    ? czechAccountToIban(`${czech.predcisli || '0'}-${czech.cislo}/${czech.kodBanky}`)
    : parseBankAccount(elementAt(account, 'nestandardniUcet')?.attributes.cislo ?? '');
  const until = account.attributes.datumZverejneniUkonceni?.slice(0, 10) ?? null;
  return iban ? [{ iban, until }] : [];
}

function readEntry(row: XmlElement): VatEntry[] {
  const { typSubjektu, nespolehlivyPlatce, datumZverejneniNespolehlivosti, cisloFu } =
    row.attributes;
  const dic = normalizeDic(row.attributes.dic ?? '');
  const status = STATUSES.get(typSubjektu);
  if (!dic || !status) return [];
  const unreliable = nespolehlivyPlatce === 'ANO' || typSubjektu === 'NESPOLEHLIVA_OSOBA';
  return [
    {
      dic,
      status,
      group: typSubjektu === 'SKUPINA_DPH',
      unreliable,
      unreliableSince: (unreliable && datumZverejneniNespolehlivosti?.slice(0, 10)) || null,
      accounts: elementsAt(row, 'zverejneneUcty/ucet').flatMap(readAccount),
      taxOffice: cisloFu?.replace(/^0+/, '') || null,
      searchName: textAt(row, 'nazevSubjektu'),
      searchTown: textAt(row, 'adresa/mesto'),
    },
  ];
}

/** A number that was asked about and has no entry here is unknown, not unregistered. */
export function readVatAnswer(reply: Reply): Found<VatEntry[]> | Unknown {
  if (reply.status !== 200) return unreadable(reply);
  try {
    const root = readXml(reply.body);
    const code = descendants(root, 'status')[0]?.attributes.statusCode ?? '';
    if (code === '0' || code === '1') {
      return found(descendants(root, 'statusSubjektu').flatMap(readEntry));
    }
    return unknown(OUTAGES.get(code) ?? 'unreadable answer');
  } catch (error) {
    if (error instanceof XmlError) return unreadable(reply);
    throw error;
  }
}

export const publishedOn = (entry: VatEntry, day: Day) =>
  entry.accounts.filter(({ until }) => until === null || until >= day).map(({ iban }) => iban);
