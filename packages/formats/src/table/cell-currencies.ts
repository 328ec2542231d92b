// Excel shows "€400" by a cell's format, and stores only 400.
import { elementsAt, readXml } from '../xml';
import { currencyIn } from './currency';

const NUMBER_CELL = /<c ([^<>]{1,200})>(?:<f[^<]*(?:<\/f>)?)?<v>(-?[\d.Ee+-]{1,30})<\/v>/g;

/** The currency of each cell style. In `[$€-407]` the part after the dash is only a locale. */
export function styleCurrencies(styles: Uint8Array): (string | null)[] {
  const root = readXml(styles);
  const formats = new Map(
    elementsAt(root, 'numFmts/numFmt').map(({ attributes: { numFmtId, formatCode = '' } }) => [
      numFmtId,
      currencyIn(
        formatCode
          .slice(0, 200)
          .replace(/\[\$([^\]-]*)[^\]]*\]/g, ' $1 ')
          .replaceAll('\\', ''),
      ),
    ]),
  );
  return elementsAt(root, 'cellXfs/xf').map(xf => formats.get(xf.attributes.numFmtId) ?? null);
}

/** The sheet with each number in a foreign currency's format turned into text, such as "400 EUR". */
export function withCurrencies(
  sheet: Uint8Array,
  currencies: (string | null)[],
  write: (value: number) => string,
): Uint8Array {
  if (!currencies.some(code => code && code !== 'CZK')) return sheet;
  const xml = Buffer.from(sheet).toString('latin1');
  const marked = xml.replace(NUMBER_CELL, (cell, attributes: string, value: string) => {
    const code = currencies[Number(/\bs="(\d+)"/.exec(attributes)?.[1])];
    if (!code || code === 'CZK' || /\bt="(?!n")/.test(attributes)) return cell;
    return `<c ${attributes.replace('t="n"', '')} t="str"><v>${write(Number(value))} ${code}</v>`;
  });
  return Buffer.from(marked, 'latin1');
}
