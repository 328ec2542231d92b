import * as z from 'zod';
import {
  found,
  jsonOf,
  unreadable,
  type Answer,
  type Found,
  type Reply,
  type Unknown,
} from '../registers/answer';
import { aresRow, readSubject, type AresSubject } from './subject';

const refusal = z.object({ subKod: z.string() });
const searchResult = z.object({
  pocetCelkem: z.number(),
  ekonomickeSubjekty: z.array(aresRow).default([]),
});
const publicRegister = z.object({
  zaznamy: z.array(
    z.object({
      primarniZaznam: z.boolean().nullish(),
      spisovaZnacka: z
        .array(
          z.object({
            oddil: z.string(),
            vlozka: z.union([z.number(), z.string()]),
            soud: z.string(),
            datumVymazu: z.string().nullish(),
          }),
        )
        .default([]),
    }),
  ),
});

const refusedWith = (reply: Reply, status: number, code: string) =>
  reply.status === status && refusal.safeParse(jsonOf(reply)).data?.subKod === code;

// Any other 404 comes from a proxy or a moved address, and says nothing of the subject.
const isNotFound = (reply: Reply) => refusedWith(reply, 404, 'VYSTUP_SUBJEKT_NENALEZEN');

const contentOf = <T>(reply: Reply, shape: z.ZodType<T>) =>
  reply.status === 200 ? shape.safeParse(jsonOf(reply)).data : undefined;

export function readSubjectAnswer(reply: Reply): Answer<AresSubject> {
  if (isNotFound(reply)) return { outcome: 'notFound' };
  const row = contentOf(reply, aresRow);
  const subject = row && readSubject(row);
  return subject ? found(subject) : unreadable(reply);
}

export interface AresMatches {
  subjects: AresSubject[];
  total: number;
  /** Over 1,000 match, and then ARES lists none. */
  tooMany: boolean;
}

export function readSearchAnswer(reply: Reply): Found<AresMatches> | Unknown {
  if (refusedWith(reply, 400, 'VYSTUP_PRILIS_MNOHO_VYSLEDKU')) {
    return found({ subjects: [], total: 0, tooMany: true });
  }
  if (isNotFound(reply)) return found({ subjects: [], total: 0, tooMany: false });
  const result = contentOf(reply, searchResult);
  if (!result || (result.pocetCelkem > 0 && result.ekonomickeSubjekty.length === 0)) {
    return unreadable(reply);
  }
  const subjects = result.ekonomickeSubjekty.flatMap(row => readSubject(row) ?? []);
  return found({ subjects, total: result.pocetCelkem, tooMany: false });
}

/** Takes the file mark alone: the rest of this answer holds people's birth dates and homes. */
export function readFileNumberAnswer(reply: Reply): Answer<string> {
  if (isNotFound(reply)) return { outcome: 'notFound' };
  const records = contentOf(reply, publicRegister)?.zaznamy;
  if (!records) return unreadable(reply);
  const mark = records.find(one => one.primarniZaznam)?.spisovaZnacka.find(one => !one.datumVymazu);
  return mark ? found(`${mark.oddil} ${mark.vlozka}/${mark.soud}`) : { outcome: 'notFound' };
}
