import { setTimeout as sleep } from 'node:timers/promises';
import type { RegisterWarning } from '@haler/contract/register';
import type { Receipt, ReceiptField } from '@haler/reading/receipt';
import { distance } from 'fastest-levenshtein';
import type { Scope } from '../../platform';
import { lookUpSubject, supplierWarnings } from '../register';
import { supplierKeyOf } from './rows';

const PATIENCE_MS = 3000;

function namesAgree(printed: string, registered: string): boolean {
  const [a, b] = [supplierKeyOf(printed), supplierKeyOf(registered)];
  return a.length > 3 && (a.includes(b) || b.includes(a) || distance(a, b) <= b.length / 4);
}

/** The register spells a Czech supplier's name, which OCR cannot. An outage changes nothing. */
export async function askRegister(
  scope: Scope,
  receipt: Receipt,
): Promise<{ receipt: Receipt; warnings: RegisterWarning[] }> {
  const { supplierIco: ico, supplierDic: dic, supplierName, doubtful } = receipt;
  if (ico === null || receipt.supplierCountry !== 'CZ') return { receipt, warnings: [] };
  const [card, warnings] = await Promise.all([
    Promise.race([lookUpSubject(scope, ico), sleep(PATIENCE_MS, null, { ref: false })]),
    supplierWarnings(scope, { ico, dic, iban: null }),
  ]);
  if (!card?.subject) return { receipt, warnings };

  const { subject } = card;
  // A misread number, or somebody else's, leads to a real business too. Its name gives that away.
  const agrees = namesAgree(supplierName ?? '', subject.name);
  const nameWasRead = supplierName !== null && !doubtful.includes('supplierName');
  if (!agrees && (nameWasRead || doubtful.includes('supplierIco'))) {
    const unsure = new Set<ReceiptField>([...doubtful, 'supplierName', 'supplierIco']);
    const name = nameWasRead ? supplierName : subject.name;
    return { receipt: { ...receipt, supplierName: name, doubtful: [...unsure] }, warnings };
  }
  const takesDic = subject.dic !== null && (dic === null || doubtful.includes('supplierDic'));
  const settled = ['supplierName', 'supplierIco', takesDic && 'supplierDic'];
  return {
    receipt: {
      ...receipt,
      supplierName: subject.name,
      supplierDic: takesDic ? subject.dic : dic,
      doubtful: doubtful.filter(field => !settled.includes(field)),
    },
    warnings,
  };
}
