import { readFile } from 'node:fs/promises';
import { readPaper } from '../../../apps/server/src/areas/expenses/reader/read-paper';
import { Clock } from '../../../apps/server/src/platform/clock';

/** The buyer that the labelled papers are made out to. */
const BUYER = { ico: '12345679' };

const SHORT_NAMES: Record<string, string> = {
  supplierName: 'supplier',
  supplierIco: 'ico',
  supplierDic: 'dic',
  totalGross: 'total',
  vatRows: 'vat',
};
const short = (field: string) => SHORT_NAMES[field] ?? field;

export default async function inspectReceipt(path: string) {
  const { receipt } = await readPaper(await readFile(path), {
    buyer: BUYER,
    today: new Clock().today(),
  });
  return {
    ...Object.fromEntries(Object.entries(receipt).map(([field, value]) => [short(field), value])),
    doubtful: receipt.doubtful.map(short),
  };
}
