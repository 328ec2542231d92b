import {
  WARNING_CODES,
  type RegisterCard,
  type RegisterWarning,
  type WarningCode,
} from '@haler/contract/register';
import { hasValidIcoCheckDigit, type Day } from '@haler/core';
import { taxOfficeOfRegion } from '@haler/core/companies';
import { registerNote } from '@haler/core/register';
import { hasEnded, type AresSubject } from '../../outside/ares/subject';
import { publishedOn, type VatEntry } from '../../outside/vat-register/answers';
import type { ViesResult } from '../../outside/vies/answers';
import type { Known } from './memory';

/** A warning applies if its value is true, or the day since when it does. */
export const warningsOf = (
  signs: Partial<Record<WarningCode, boolean | Day | null>>,
): RegisterWarning[] =>
  WARNING_CODES.flatMap(code => {
    const sign = signs[code];
    return sign ? [{ code, since: sign === true ? null : sign }] : [];
  });

export const unreliability = (vat: VatEntry | null | undefined) =>
  vat?.unreliable && (vat.unreliableSince ?? true);

export const subjectWarnings = (subject: AresSubject, today: Day, vat?: VatEntry | null) =>
  warningsOf({
    ended: hasEnded(subject, today) && subject.endsOn,
    unreliablePayer: unreliability(vat),
    inLiquidation: subject.inLiquidation,
    insolvencyRecord: subject.insolvencyRecord,
  });

/** ARES can be behind, so the VAT register is asked whatever state ARES gives the number. */
export const numberToAskVatRegister = (subject: AresSubject) =>
  subject.vatId ?? subject.groupDic ?? subject.dic;

export function bareCard(
  outcome: RegisterCard['outcome'],
  warnings: RegisterWarning[],
  ...parts: (Known<unknown> | undefined)[]
): RegisterCard {
  const known = parts.filter(part => part !== undefined);
  return {
    outcome,
    subject: null,
    warnings,
    checkedAt: known.map(part => part.checkedAt.toISOString()).sort()[0] ?? null,
    stale: known.some(part => part.stale),
  };
}

interface CzechParts {
  ares: Known<AresSubject> | undefined;
  vat: Known<VatEntry> | undefined;
  fileNumber: string | null | undefined;
}

export function czechCard(
  ico: string,
  { ares, vat, fileNumber: mark }: CzechParts,
  today: Day,
): RegisterCard {
  if (!ares?.value) {
    const warnings = warningsOf({
      notInRegister: ares !== undefined,
      icoCheckDigit: !hasValidIcoCheckDigit(ico),
    });
    return bareCard(ares ? 'notFound' : 'unknown', warnings, ares);
  }
  const subject = ares.value;
  const entry = vat?.value;
  const hasNumber = numberToAskVatRegister(subject) !== null;
  const dic = entry ? (entry.status === 'nonPayer' ? null : entry.dic) : subject.vatId;
  const fileNumber = subject.fileNumber ?? mark ?? null;
  const warnings = subjectWarnings(subject, today, entry);
  return {
    ...bareCard('found', warnings, ares, vat),
    subject: {
      number: ico,
      ico,
      name: subject.name,
      legalForm: subject.legalForm,
      warnings,
      address: subject.address,
      dic,
      ownDic: subject.dic === dic ? null : subject.dic,
      vatStatus: hasNumber ? (entry?.status ?? null) : 'nonPayer',
      vatGroup: entry?.group ?? (dic !== null && dic === subject.groupDic),
      publishedAccounts: entry ? publishedOn(entry, today) : hasNumber ? null : [],
      naturalPerson: subject.naturalPerson,
      fileNumber,
      // Without its mark, a company of the commercial register must not get the trade register's note.
      registerNote:
        fileNumber || !subject.inPublicRegister ? registerNote({ ...subject, fileNumber }) : null,
      taxOffice: entry?.taxOffice ?? taxOfficeOfRegion(subject.region ?? undefined),
    },
  };
}

export function euCard(vatNumber: string, vies: Known<ViesResult> | undefined): RegisterCard {
  if (!vies) return bareCard('unknown', []);
  if (!vies.value?.valid) return bareCard('notFound', warningsOf({ vatNumberInvalid: true }), vies);
  return {
    ...bareCard('found', [], vies),
    subject: {
      number: vatNumber,
      ico: null,
      name: vies.value.name,
      legalForm: null,
      warnings: [],
      address: vies.value.address,
      dic: vatNumber,
      ownDic: null,
      vatStatus: 'payer',
      vatGroup: false,
      publishedAccounts: null,
      naturalPerson: false,
      fileNumber: null,
      registerNote: null,
      taxOffice: null,
    },
  };
}
