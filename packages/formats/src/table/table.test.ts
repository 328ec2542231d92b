import { minorToDecimal } from '@haler/core';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcel from 'write-excel-file/node';
import { amountReader, dateReader, decimalReader, readSheets, splitText, unzipLimited } from '.';

const amounts = (...cells) => cells.map(cell => amountReader(cells)(cell, 7));
const dates = (cells, options) => cells.map(cell => dateReader(cells, options)(cell, 7));

describe('numbers', () => {
  it('reads every local spelling of any amount', () => {
    const styles = fc.constantFrom([' ', ','], ['\u00a0', ','], ['.', ','], [',', '.'], ['', '.']);
    fc.assert(
      fc.property(fc.integer({ min: -1e11, max: 1e11 }), styles, (amount, [group, point]) => {
        const [whole, cents] = minorToDecimal(amount).split('.');
        const cell = whole.replace(/\B(?=(\d{3})+$)/g, group) + point + cents;
        expect(amounts(cell)).toEqual([amount]);
      }),
    );
  });

  it.each([
    ['(45.50)', -4550],
    ['45,5-', -4550],
    ['−12', -1200],
    ['1 500,- Kč', 150000],
    ['€12.30', 1230],
    ['1.3247E+04', 1324700],
    ['356.90000000001', 35690],
  ])('reads %s', (cell, amount) => expect(amounts(cell)).toEqual([amount]));

  it('lets the column say what 1,234 is, or names the doubt', () => {
    expect(amounts('1,234', '5.50')).toEqual([123400, 550]);
    expect(decimalReader(['1,234', '5,5'])('1,234', 1)).toBe('1.234');
    expect(() => amounts('1,234', '12')).toThrow(/table_ambiguous_number.*"line":7.*1,234/);
  });

  it.each(['', 'n/a', '#REF!', 'about 12', '12 34', '0.125', '1e30', '--5'])('refuses "%s"', cell =>
    expect(() => amounts(cell)).toThrow('table_bad_number'),
  );
});

describe('dates', () => {
  it.each([
    '3.2.2027',
    '03. 02. 27 10:15',
    '03-02-2027',
    '2027-02-03T23:30:00+01:00',
    '2027/02/03',
    '20270203',
    '3 Feb 2027',
    'February 3, 2027',
    '3. února 2027',
    '46421',
  ])('reads %s', cell => expect(dates([cell])).toEqual(['2027-02-03']));

  it('lets the column say what 03/02 is, or names the doubt', () => {
    expect(dates(['03/02/2027', '13/02/2027'])[0]).toBe('2027-02-03');
    expect(dates(['3/2/2027', '3/13/2027'], { dayFirst: true })[0]).toBe('2027-03-02');
    expect(dates(['03/02/2027'], { dayFirst: true })).toEqual(['2027-02-03']);
    expect(() => dates(['03/02/2027'])).toThrow('table_ambiguous_date');
    expect(() => dates(['3/2/2027'], { dayFirst: true })).toThrow('table_ambiguous_date');
    expect(() => dates(['30.2.2027'])).toThrow('table_bad_date');
  });
});

describe('rows', () => {
  it.each([';', ',', '\t', '|'])('finds the separator %j under a title', separator => {
    const text = `Novák, Jan; Praha\n\na_b_c\r\n"1,5"_"x; y"_z\n__\n2_3_4`.replaceAll(
      '_',
      separator,
    );
    expect(splitText(text).slice(1)).toEqual([
      { line: 3, cells: ['a', 'b', 'c'] },
      { line: 4, cells: ['1,5', 'x; y', 'z'] },
      { line: 6, cells: ['2', '3', '4'] },
    ]);
  });

  it('reads dates and numbers of a workbook without doubt', async () => {
    const day = { value: new Date('2027-02-03'), type: Date, format: 'dd/mm/yyyy' };
    const file = await writeExcel([
      ['Datum', 'Množství'],
      [day, 1.234],
    ]).toBuffer();
    const [[, row]] = await readSheets(file);
    expect(row.cells[0]).toBe('2027-02-03');
    expect(decimalReader([row.cells[1]])(row.cells[1], 2)).toBe('1.234');
  });

  it('refuses what is empty, too long or packed too tightly', async () => {
    await expect(readSheets(Buffer.from('\n;;\n'))).rejects.toThrow('table_empty');
    expect(() => splitText('a;b\n'.repeat(50_001))).toThrow('table_too_many_rows');
    expect(() => splitText('a;b\n1;"x\n2;3')).toThrow('table_broken_quote');
    const bomb = zipSync({ 'a.xml': new Uint8Array(101 * 1024 * 1024) }, { level: 1 });
    expect(() => unzipLimited(bomb)).toThrow('table_too_large');
    const sparse = zipSync({ 'xl/worksheets/sheet1.xml': Buffer.from('<c r="XFD1048576"/>') });
    await expect(readSheets(sparse)).rejects.toThrow('table_too_many_rows');
  });
});

it('refuses more than 500 columns, unless those beyond are empty', () => {
  expect(() => splitText('a;'.repeat(501))).toThrow('table_too_many_rows');
  expect(splitText(`a;b${';'.repeat(16_000)}`)[0].cells).toHaveLength(500);
});

it('numbers rows past any run of empty lines', () => {
  const start = `a;b\r\n  \r\n;${'\r\n'.repeat(300_000)}`;
  expect(splitText(`${start}c;d`).map(row => row.line)).toEqual([1, 300_003]);
  expect(() => splitText(`${start}"c;d`)).toThrow(/table_broken_quote.*300003/);
});
