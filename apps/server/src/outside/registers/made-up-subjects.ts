import { czechAccountToIban, icoCheckDigit } from '@haler/core';
import type { VatStatus } from '@haler/core/companies';
import { readSeat, type AresSeat } from '../ares/address';
import { addressFromLines } from './address-from-lines';

/** One invented business, which the stand-ins of ARES and of the VAT register both describe. */
export interface MadeUpSubject {
  ico: string;
  name: string;
  seat: AresSeat;
  legalForm: string;
  fileNumber?: string;
  /** The file mark is missing from the summary, and only the public register gives it. */
  markOnlyInPublicRegister?: boolean;
  dic?: string;
  groupDic?: string;
  vat?: 'payer' | 'identified' | 'ended';
  /** ARES says that the registration has ended, while the VAT register knows better. */
  staleInAres?: boolean;
  unreliableSince?: string;
  /** IBANs. */
  accounts?: string[];
  endsOn?: string;
  insolvency?: boolean;
}

export interface MadeUpForeigner {
  vatNumber: string;
  name: string;
  address: string;
}

/** A different IČO with a valid check digit for each `n` up to 99,999. */
export function madeUpIco(n: number) {
  const digits = String(9700000 + n);
  return `${digits}${icoCheckDigit(digits)}`;
}

const REGIONS: Record<string, number> = {
  Praha: 19,
  Brno: 116,
  Ostrava: 132,
  Plzeň: 43,
  Olomouc: 124,
};

/** `town` may carry Prague's district, as in "Praha 2". */
export function madeUpSeat(street: string, number: number, psc: number, town: string): AresSeat {
  const nazevObce = town.replace(/ \d+$/, '');
  return {
    kodStatu: 'CZ',
    kodKraje: REGIONS[nazevObce],
    nazevObce,
    nazevCastiObce: nazevObce,
    nazevMestskehoObvodu: nazevObce === 'Praha' ? town : undefined,
    nazevUlice: street,
    cisloDomovni: number,
    typCisloDomovni: 1,
    psc,
    textovaAdresa: `${street} ${number}, ${psc} ${town}`,
  };
}

const ibans = (...accounts: string[]) => accounts.flatMap(one => czechAccountToIban(one) ?? []);

export function madeUpCompany(
  n: number,
  name: string,
  more: Partial<MadeUpSubject> = {},
): MadeUpSubject {
  const ico = madeUpIco(n);
  const jointStock = name.includes('a.s.');
  return {
    ico,
    name,
    seat: madeUpSeat('Zkušební', n, 12000, 'Praha 2'),
    legalForm: jointStock ? '121' : '112',
    fileNumber: `${jointStock ? 'B' : 'C'} ${98000 + n}/MSPH`,
    dic: more.vat && `CZ${ico}`,
    ...more,
  };
}

const payer = { vat: 'payer', accounts: ibans('1000000005/0100') } satisfies Partial<MadeUpSubject>;
const soleTrader = { legalForm: '101', fileNumber: undefined };

// prettier-ignore
export const MADE_UP = {
  nordCorp: madeUpCompany(1, 'Nord Corp s.r.o.', { ...payer, seat: madeUpSeat('Vinohradská', 12, 12000, 'Praha 2') }),
  nordicTrade: madeUpCompany(2, 'Nordic Trade a.s.', { ...payer, seat: madeUpSeat('Veveří', 40, 60200, 'Brno'), fileNumber: 'B 98002/KSBR' }),
  studio: madeUpCompany(3, 'Studio 54 s.r.o.', { seat: madeUpSeat('Křižíkova', 54, 18600, 'Praha 8') }),
  stationer: madeUpCompany(4, 'Papírnictví Vltava s.r.o.', { ...payer, seat: madeUpSeat('Nábřežní', 7, 15000, 'Praha 5') }),
  cafe: madeUpCompany(5, 'Kavárna U Žďárského s.r.o.', { vat: 'identified', seat: madeUpSeat('Horní náměstí', 3, 77900, 'Olomouc'), fileNumber: 'C 98005/KSOS', markOnlyInPublicRegister: true }),
  inLiquidation: madeUpCompany(6, 'Soumrak Logistika s.r.o. v likvidaci', { vat: 'ended' }),
  unreliable: madeUpCompany(7, 'Rychlé Stavby Omega s.r.o.', { ...payer, unreliableSince: '2025-03-16', seat: madeUpSeat('Důlní', 9, 70200, 'Ostrava') }),
  insolvent: madeUpCompany(8, 'Tiskárna Kometa a.s.', { ...payer, insolvency: true }),
  ended: madeUpCompany(9, 'Videopůjčovna Retro s.r.o.', { endsOn: '2024-06-30' }),
  groupMember: madeUpCompany(10, 'Javor Leasing a.s.', { ...payer, groupDic: 'CZ699009801' }),
  staleInAres: madeUpCompany(11, 'Fénix Energie s.r.o.', { ...payer, staleInAres: true }),
  freelancer: madeUpCompany(12, 'Eva Vzorová', { ...soleTrader, seat: madeUpSeat('Korunní', 21, 12000, 'Praha 2') }),
  payingFreelancer: madeUpCompany(13, 'Ing. Marek Ukázka', { ...soleTrader, ...payer, dic: 'CZ8013139992', seat: madeUpSeat('Americká', 5, 30100, 'Plzeň') }),
  demoTrader: madeUpCompany(15, 'Anna Kovalenko', { ...soleTrader, seat: madeUpSeat('Mánesova', 18, 12000, 'Praha 2') }),
  demoDesigner: madeUpCompany(16, 'Tom Hartley', { ...soleTrader, vat: 'identified', dic: 'CZ689999990', seat: madeUpSeat('Letenská', 6, 17000, 'Praha 7') }),
  agency: madeUpCompany(14, 'Lípa Digital s.r.o.', { vat: 'payer', accounts: ibans('19-2000145399/0800', '19-1000000013/0100'), seat: madeUpSeat('Lipová', 14, 60200, 'Brno'), fileNumber: 'C 98014/KSBR' }),
};

export const MADE_UP_ABROAD = {
  german: { vatNumber: 'DE999999995', name: '---', address: '---' },
  slovak: {
    vatNumber: 'SK2099999990',
    name: 'Tatra Softvér s. r. o.',
    address: 'Vzorová 8\n81101 Bratislava\n',
  },
  austrian: {
    vatNumber: 'ATU99999995',
    name: 'Alpenblick Verlag GmbH',
    address: 'Musterweg 4\nAT-1070 Wien',
  },
  greek: { vatNumber: 'EL999999990', name: 'ΔΕΙΓΜΑ ΤΑΞΙΔΙΑ ΙΚΕ', address: 'ΕΡΜΟΥ 1\n10563 ΑΘΗΝΑ' },
} satisfies Record<string, MadeUpForeigner>;

/** The business as a user would save it. */
export function detailsOf({ name, ico, seat, vat, dic, groupDic }: MadeUpSubject) {
  const vatStatus: VatStatus = vat === 'payer' || vat === 'identified' ? vat : 'nonPayer';
  return {
    name,
    ico,
    address: addressFromLines(readSeat([seat]).lines, 'CZ'),
    dic: (vatStatus !== 'nonPayer' && (groupDic ?? dic)) || null,
    vatStatus,
  };
}
