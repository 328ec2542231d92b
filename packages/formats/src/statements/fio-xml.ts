// Fio's own XML is its CSV in other clothes: each cell carries its column's name.
import type { Row } from '../table';
import { elementAt, elementsAt, type XmlElement } from '../xml';

const COLUMNS = [
  'ID pohybu',
  'Datum',
  'Objem',
  'Měna',
  'Protiúčet',
  'Název protiúčtu',
  'Kód banky',
  'VS',
  'Zpráva pro příjemce',
];

export function fioRows(root: XmlElement): Row[] {
  const details = elementAt(root, 'Info')?.children ?? [];
  const payments = elementsAt(root, 'TransactionList/Transaction').map(({ children }, at) => ({
    line: at + 1,
    cells: COLUMNS.map(name => children.find(one => one.attributes.name === name)?.text ?? ''),
  }));
  return [
    ...details.map(({ name, text }) => ({ line: 0, cells: [name, text] })),
    { line: 0, cells: COLUMNS },
    ...payments,
  ];
}
