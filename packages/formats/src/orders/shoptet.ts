// An export with one row for each item, under Shoptet's placeholder names.
import { fold, normalizeDecimal, scale } from '@haler/core';
import type { ShopOrder } from '@haler/core/orders';
import {
  TableError,
  amountReader,
  currencyIn,
  dateReader,
  decimalReader,
  findTable,
  readSheets,
  type CellReader,
  type Row,
  type Table,
} from '../table';

const NEEDED = [
  'code',
  'date',
  'orderItemName',
  'orderItemAmount',
  'orderItemUnitPriceWithVat',
  'totalPriceWithVat',
];
const indexIn = (keys: readonly string[], name: string) =>
  keys.findIndex(key => key.replaceAll(' ', '') === name.toLowerCase());
const missingFrom = (keys: readonly string[]) => NEEDED.filter(name => indexIn(keys, name) < 0);

function columnsOf({ keys, rows }: Table) {
  const text = (name: string) => {
    const at = indexIn(keys, name);
    return (row: Row) => row.cells[at] ?? '';
  };
  function typed<T>(name: string, reader: (column: string[]) => CellReader<T>) {
    const cell = text(name);
    const read = reader(rows.map(cell).filter(Boolean));
    const need = (row: Row) => read(cell(row), row.line);
    return Object.assign(need, { ifAny: (row: Row) => (cell(row) ? need(row) : undefined) });
  }
  return {
    // A spreadsheet may save it as a number, which must not make it another order.
    code: (row: Row) => text('code')(row).replace(/^(\d+)[.,]0$/, '$1'),
    status: text('statusName'),
    currency: text('currencyCode'),
    currencyName: text('currency'),
    email: text('email'),
    person: text('billFullName'),
    company: text('billCompany'),
    ico: text('billCompanyId'),
    dic: text('billVatId'),
    street: text('billStreet'),
    house: text('billHouseNumber'),
    city: text('billCity'),
    zip: text('billZip'),
    country: text('billCountryCode'),
    item: text('orderItemName'),
    itemCode: text('orderItemCode'),
    itemType: text('orderItemType'),
    date: typed('date', column => dateReader(column, { dayFirst: true })),
    qty: typed('orderItemAmount', decimalReader),
    rate: typed(
      'orderItemVatRate',
      column => (cell, line) => decimalReader(column)(cell.replace('%', ''), line),
    ),
    price: typed('orderItemUnitPriceWithVat', amountReader),
    lineTotal: typed('orderItemTotalPriceWithVat', amountReader),
    gross: typed('totalPriceWithVat', amountReader),
    rounding: typed('totalPriceRounding', amountReader),
    toPay: typed('totalPriceToPay', amountReader),
  };
}

function headOf(row: Row, of: ReturnType<typeof columnsOf>): ShopOrder {
  const status = fold(of.status(row));
  return {
    shop: 'shoptet',
    key: of.code(row),
    number: of.code(row),
    date: of.date(row),
    status: /storn|zrus|cancel/.test(status)
      ? 'cancelled'
      : /^(vyrizen|odeslan|dorucen|expedovan|dokoncen|completed)/.test(status)
        ? 'ready'
        : 'waiting',
    changedAt: '',
    paidOn: null,
    buyer: {
      name: of.company(row) || of.person(row),
      business: !!(of.company(row) || of.ico(row)),
      email: of.email(row),
      ico: of.ico(row),
      dic: of.dic(row),
      address: {
        street: `${of.street(row)} ${of.house(row)}`.trim(),
        city: of.city(row),
        postalCode: of.zip(row),
        country: of.country(row).toUpperCase() || 'CZ',
      },
    },
    currency: currencyIn(of.currency(row) || of.currencyName(row)) ?? 'CZK',
    lines: [],
    // What is left to pay is nothing once an order is paid.
    total:
      of.rounding.ifAny(row) === undefined
        ? of.toPay.ifAny(row) || of.gross(row)
        : of.gross(row) + of.rounding(row),
  };
}

/** Throws a `TableError` for a bad cell. `missing` names the columns that the export lacks. */
export async function readShoptetOrders(
  bytes: Uint8Array,
): Promise<{ orders: ShopOrder[]; missing: string[] }> {
  const table = findTable(
    (await readSheets(bytes))[0] ?? [],
    keys => NEEDED.length - missingFrom(keys).length,
  );
  const missing = missingFrom(table?.keys ?? []);
  if (!table || missing.length > 0) return { orders: [], missing };
  const of = columnsOf(table);
  const orders = new Map<string, ShopOrder>();
  // A footer or a row of totals has neither an item nor a date.
  for (const row of table.rows.filter(
    one => of.code(one) && (of.item(one) || of.date.ifAny(one)),
  )) {
    const order = orders.get(of.code(row)) ?? headOf(row, of);
    orders.set(order.key, order);
    const qty = normalizeDecimal(of.qty(row));
    if (Number(qty) < 0 || Math.abs(Number(qty) * of.price(row)) > 1e11)
      throw new TableError('table_bad_number', { line: row.line, value: qty });
    const gross = of.lineTotal.ifAny(row) ?? scale(of.price(row), qty);
    const isCharge = /^(shipping|billing|discount)/i.test(of.itemType(row));
    if (qty !== '0' && (gross !== 0 || !isCharge))
      order.lines.push({
        text: of.item(row),
        code: isCharge ? '' : of.itemCode(row),
        qty,
        gross,
        vatRate: Number(of.rate.ifAny(row) ?? 0),
      });
  }
  return { orders: [...orders.values()], missing };
}
