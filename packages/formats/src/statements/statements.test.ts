import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import writeExcel from 'write-excel-file/node';
import { TableError } from '../table';
import { StatementError, readStatement } from '.';

const read = (...lines) => readStatement(Buffer.from(lines.join('\r\n')));
const brief = ({ entries }) => entries.map(one => [one.date, one.amount, one.variableSymbol]);
const pad = (value, length) => String(value).padStart(length, '0');

describe('GPC', () => {
  const header = closing =>
    `074${pad(2000145399, 16)}${'Firma'.padEnd(20)}010127${pad(0, 14)}+${pad(closing, 14)}+`;
  const row = (id, amount, code) =>
    `075${pad(2000145399, 16)}${pad(19, 16)}${pad(id, 13)}${pad(amount, 12)}${code}` +
    `${pad(2027010, 10)}0001000308${pad(0, 10)}040127${'Žofie Šťastná'.padEnd(20)}01102050127`;

  it('counts characters, not bytes, and takes the booking date', async () => {
    const statement = await read(header(5000), row(71, 5000, 2), '078Za překlad');
    expect(statement.addsUp).toBe(true);
    expect(statement.entries).toEqual([
      {
        date: '2027-01-05',
        amount: 5000,
        currency: null,
        variableSymbol: '2027010',
        bankId: '71',
        ownAccount: '2000145399',
        counterparty: 'Žofie Šťastná',
        counterAccount: '19/0100',
        message: 'Za překlad',
      },
    ]);
  });

  it('signs a reversal so that the balance adds up, or refuses', async () => {
    const rows = [row(71, 5000, 2), row(72, 1000, 4)];
    expect((await read(header(6000), ...rows)).entries[1].amount).toBe(1000);
    expect((await read(header(4000), ...rows)).entries[1].amount).toBe(-1000);
    await expect(read(header(1), ...rows)).rejects.toThrow('statement_unclear_reversal');
  });

  it('refuses a line that was cut off', () =>
    expect(read(header(0), row(71, 5000, 2).slice(0, 66))).rejects.toThrow(/bad_line.*2/));
});

it('reads MT940 across New Year', async () => {
  const statement = await read(
    ':20:X',
    ':25:0300/2000145399',
    ':60F:C261230EUR0,',
    ':61:2612310104C150,FMSC //55',
    ':86:111?00Payer?22VS:00020',
    '27010?23SS:',
    ':61:2701040104RC50,5NMSC //56',
    ':62F:C270104EUR99,50',
  );
  expect(brief(statement)).toEqual([
    ['2027-01-04', 15000, '2027010'],
    ['2027-01-04', -5050, null],
  ]);
  expect(statement).toMatchObject({ addsUp: true, entries: [{ currency: 'EUR' }, {}] });
});

it('reads CAMT, skipping what is pending and giving a batch no symbol', async () => {
  const details = symbol =>
    `<TxDtls><Refs><EndToEndId>/VS${symbol}/SS</EndToEndId></Refs></TxDtls>`;
  const entry = (status, inside) =>
    `<Ntry><Amt Ccy="CZK">10.5</Amt><CdtDbtInd>CRDT</CdtDbtInd><Sts>${status}</Sts>` +
    `<BookgDt><Dt>2027-01-04</Dt></BookgDt><NtryDtls>${inside}</NtryDtls></Ntry>`;
  const statement = await read(
    '<Document><BkToCstmrStmt><Stmt>',
    entry('BOOK', details(7)),
    entry('PDNG', details(8)),
    entry('<Cd>BOOK</Cd>', details(1) + details(2)),
    '</Stmt></BkToCstmrStmt></Document>',
  );
  expect(brief(statement)).toEqual([
    ['2027-01-04', 1050, '7'],
    ['2027-01-04', 1050, null],
  ]);
  expect(statement.notBooked).toBe(1);
});

describe('tables of banks that we have never seen', () => {
  const expected = [
    ['2027-01-04', 1240000, '2027010'],
    ['2027-01-15', -35050, null],
  ];

  it.each([
    [
      [
        'Výpis',
        '',
        'VS;Částka (CZK);Datum',
        '002027010;12 400,00;4.1.2027',
        ';;',
        '0;-350,5;15.1.2027',
        'Celkem;12 049,50;',
      ],
    ],
    [
      [
        'Booking date,Credit,Debit,Details',
        '1/4/2027,"12,400.00",,VS: 2027010',
        '1/15/2027,,350.50,Fee',
      ],
    ],
    [
      [
        'Datum;Částka;Směr;Var. symbol',
        '4.1.27;12400;Příchozí;2 027 010',
        '15.1.27;350,5;Odchozí;',
      ],
    ],
    [
      [
        'Datum provedení;Datum zaúčtování;Částka;VS',
        '2.1.2027;4.1.2027;12400;2027010',
        '15.1.2027;15.1.2027;-350,5;',
        '16.1.2027;;99;5',
      ],
    ],
    [
      [
        'Datum provedení;Datum zúčtování;Částka;VS',
        '2.1.2027;4.1.2027;12400;2027010',
        '9.1.2027;15.1.2027;-350,5;',
      ],
    ],
    [
      [
        'Datum zahájení,Datum dokončení,Popis,Částka,State',
        '2027-01-03,2027-01-04,VS2027010,12400.00,DOKONČENO',
        '2027-01-15,2027-01-15,a,-350.50,DOKONČENO',
        '2027-01-16,,b,-1.00,ČEKAJÍCÍ',
      ],
    ],
    [
      [
        'Дата начала,Дата выполнения,Сумма,VS,State',
        '2027-01-03,2027-01-04,12400.00,2027010,ВЫПОЛНЕНО',
        '2027-01-15,2027-01-15,-350.50,,ВЫПОЛНЕНО',
      ],
    ],
    [
      [
        'ID,Status,Direction,Finished on,Source amount (after fees),Source currency,Target amount (after fees),Target currency,Reference',
        'T-1,COMPLETED,IN,2027-01-04 09:00:00,500.00,EUR,12400.00,CZK,2027010',
        'T-2,COMPLETED,OUT,2027-01-15 09:00:00,350.50,CZK,14.00,EUR,',
        'T-3,CANCELLED,OUT,,9.00,CZK,9.00,CZK,',
      ],
    ],
  ])('reads %j', async lines => expect(brief(await read(...lines))).toEqual(expected));

  it('reads a workbook', async () => {
    const day = text => ({ value: new Date(text), type: Date, format: 'mm/dd/yyyy' });
    const rows = [
      ['Datum', 'Objem', 'VS'],
      [day('2027-01-04'), 12400, 2027010],
      [day('2027-01-15'), -350.5, null],
    ];
    expect(brief(await readStatement(await writeExcel(rows).toBuffer()))).toEqual(expected);
  });

  it.each([
    ['Datum;Text;VS\n4.1.2027;a;1', 'statement_no_amount_column'],
    ['Datum;Částka\n4.1.2027;', 'table_bad_number'],
    ['Datum;Částka;VS\n;5;1', 'table_bad_date'],
    ['Datum,Částka,VS\n4.1.2027,12,50,1', 'table_row_too_wide'],
    ['Date,Amount,State\n2027-01-04,5,MAYBE', 'statement_unknown_status'],
    ['Datum;Částka;Měna\n4.1.2027;5;dukát', 'statement_unknown_currency'],
    ['%PDF-1.7', 'statement_is_pdf'],
    ['<Document><BkToCstmrStmt>', 'statement_bad_xml'],
    ['Dear customer', 'statement_unknown_format'],
  ])('refuses %j', (text, code) => expect(read(text)).rejects.toThrow(code));
});

it('answers any bytes with a statement or a named refusal', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', 'PK\u0003\u0004', '<', 'Datum;Částka\n', ':25:1\n:61:', '074'),
      fc.uint8Array({ maxLength: 200 }),
      async (start, rest) => {
        const outcome = await readStatement(Buffer.concat([Buffer.from(start), rest])).catch(
          e => e,
        );
        const named = outcome instanceof StatementError || outcome instanceof TableError;
        expect(named || Array.isArray(outcome.entries), String(outcome)).toBe(true);
      },
    ),
    { numRuns: 300 },
  ));

describe('the direction of money', () => {
  it.each([
    ['Datum;Platba/Vklad;Částka', 'Vklad;50', 'Platba;20'],
    ['Datum;Znaménko;Částka', '+;50', '-;20'],
    ['Datum;Pohyb;Částka', 'Připsáno;50', 'Odepsáno;20'],
    ['Dat. zaúčt.;Příchozí platba;Odchozí platba', '50;', ';20'],
    ['Posted;Amount out;Amount in', ';50', '20;'],
    ['Date;Amount', '50.00 CR', '20.00 DR'],
    ['Date;Gross;Fee;Net', '50;-1;49', '-20;0;-20'],
  ])('is read under %s', async (header, ...rows) => {
    const { entries } = await read(header, ...rows.map(row => `4.1.2027;${row}`));
    expect(entries.map(one => one.amount)).toEqual([5000, -2000]);
  });

  it.each([
    ['Datum;Částka;Zůstatek', '50;150', '20;130'],
    ['Datum;Částka;Zůstatek', '20;130', '50;150', '10;100', '5;90', '7;85', '9;92'],
    ['Datum;Částka;Typ', '50;Příchozí úhrada', '20;Platba kartou'],
  ])('is not guessed under %s', (header, ...rows) =>
    expect(read(header, ...rows.map(row => `4.1.2027;${row}`))).rejects.toThrow(
      'statement_unknown_direction',
    ),
  );

  it('is in where the balance only rises, newest row first', async () => {
    const { entries } = await read('Datum;Částka;Zůstatek', '5.1.2027;20;170', '4.1.2027;20;150');
    expect(entries.map(one => one.amount)).toEqual([2000, 2000]);
  });
});

it('finds a symbol that is spelled out, or in a column of any name', async () => {
  const { entries } = await read(
    'Datum;Částka;Kód měny;Zpráva;Symboly;Plátce',
    '4.1.2027;5;EUR;var. symbol 12;;',
    '4.1.2027;5;EUR;;VS:13 KS:308;',
    '4.1.2027;5;EUR;;;VS 2 s.r.o.',
  );
  expect(entries.map(one => `${one.currency} ${one.variableSymbol}`)).toEqual([
    'EUR 12',
    'EUR 13',
    'EUR null',
  ]);
});

it('reads Fio’s XML', async () => {
  const cells = { Datum: '2027-01-04+01:00', Objem: '-12.50', Měna: 'CZK', VS: '07' };
  const row = Object.entries(cells).map(
    ([name, value]) => `<column name="${name}">${value}</column>`,
  );
  const statement = await read(
    '<AccountStatement><Info><accountId>19</accountId><openingBalance>20.00</openingBalance><closingBalance>7.50</closingBalance></Info>',
    `<TransactionList><Transaction>${row.join('')}</Transaction></TransactionList></AccountStatement>`,
  );
  expect(brief(statement)).toEqual([['2027-01-04', -1250, '7']]);
  expect(statement).toMatchObject({ addsUp: true, entries: [{ ownAccount: '19' }] });
});

it('joins an MT940 symbol that a padded line breaks', async () => {
  const lines = [':25:19', ':61:270104C5,NTRF', ':86:ADA VS\u00a020  ', '27001'];
  expect(brief(await read(...lines))).toEqual([['2027-01-04', 500, '2027001']]);
});
