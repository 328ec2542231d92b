import { normalizeDic, normalizeIco, type Address, type Day } from '@haler/core';
import { isNaturalPerson } from '@haler/core/register';
import * as z from 'zod';
import { addressFromLines } from '../registers/address-from-lines';
import { aresSeat, countryOf, readSeat } from './address';

const words = z.string().nullish();

/** ARES leaves out every empty field. */
export const aresRow = z.object({
  ico: words,
  obchodniJmeno: words,
  sidlo: aresSeat.nullish(),
  dic: words,
  dicSkDph: words,
  pravniForma: words,
  pravniFormaRos: words,
  financniUrad: words,
  datumZaniku: words,
  seznamRegistraci: z.record(z.string(), z.unknown()).nullish(),
  dalsiUdaje: z
    .array(
      z.object({
        datovyZdroj: words,
        spisovaZnacka: words,
        sidlo: z
          .array(z.object({ sidlo: aresSeat.nullish(), primarniZaznam: z.boolean().nullish() }))
          .nullish(),
      }),
    )
    .nullish(),
});
export type AresRow = z.infer<typeof aresRow>;

export interface AresSubject {
  ico: string;
  name: string;
  /** As ARES prints them, which for a few old entries includes the country. */
  addressLines: string[];
  address: Address;
  /** The RÚIAN code of the seat's region. */
  region: number | null;
  /** Stays after a VAT registration ends. Never `CZ` + IČO by our own guess. */
  dic: string | null;
  /** The VAT group's number, whatever the state of the membership. */
  groupDic: string | null;
  /** The VAT number that ARES believes to be in use: a hint, which the VAT register overrules. */
  vatId: string | null;
  legalForm: string | null;
  naturalPerson: boolean;
  inLiquidation: boolean;
  insolvencyRecord: boolean;
  /** Can lie in the future. */
  endsOn: Day | null;
  fileNumber: string | null;
  inPublicRegister: boolean;
  hasTradeLicence: boolean;
}

export const hasEnded = ({ endsOn }: AresSubject, today: Day) => endsOn !== null && endsOn <= today;

/** Null for a row without an IČO or a name, which cannot be invoiced. */
export function readSubject(row: AresRow): AresSubject | null {
  const ico = normalizeIco(row.ico ?? '');
  const name = row.obchodniJmeno?.trim();
  if (!ico || !name) return null;

  const isActive = (source: string) => row.seznamRegistraci?.[`stavZdroje${source}`] === 'AKTIVNI';
  const sources = row.dalsiUdaje ?? [];
  const otherSeats = sources
    .flatMap(source => source.sidlo ?? [])
    .sort((a, b) => Number(b.primarniZaznam ?? false) - Number(a.primarniZaznam ?? false));
  const { seat, lines } = readSeat([row.sidlo ?? {}, ...otherSeats.map(one => one.sidlo ?? {})]);
  const withoutCountry = lines.filter(line => ![seat.nazevStatu, 'Česká republika'].includes(line));
  const dic = normalizeDic(row.dic ?? '');
  const groupDic = normalizeDic(row.dicSkDph ?? '');
  const legalForm = row.pravniForma ?? row.pravniFormaRos ?? null;

  return {
    ico,
    name,
    addressLines: lines,
    address: addressFromLines(withoutCountry, countryOf(seat)),
    region: seat.kodKraje ?? (seat.nazevObce === 'Praha' ? 19 : null),
    dic,
    groupDic,
    vatId: (isActive('SkDph') ? groupDic : null) ?? (isActive('Dph') ? dic : null),
    legalForm,
    naturalPerson: isNaturalPerson(legalForm),
    inLiquidation: /(?<!\p{L})v\s+likvidaci/iu.test(name),
    insolvencyRecord: isActive('Ir'),
    endsOn: row.datumZaniku?.slice(0, 10) ?? null,
    fileNumber:
      sources.find(one => one.datovyZdroj === 'vr' && one.spisovaZnacka)?.spisovaZnacka ?? null,
    inPublicRegister: isActive('Vr'),
    hasTradeLicence: isActive('Rzp'),
  };
}
