import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { chooseDocument, findRepeats, plainSymbol, rankDocuments, sameAccount } from '.';

const seen = (route, more = {}) => {
  const { bankId = null, date = '2027-01-04', tellsSymbol = true, ...rest } = more;
  const sightings = [{ route, bankId, date, tellsSymbol, early: route === 'notice' }];
  return {
    amount: 500,
    currency: 'CZK',
    variableSymbol: null,
    counterAccount: null,
    sightings,
    ...rest,
  };
};
const repeats = (arriving, known) => findRepeats(arriving, known).map(one => known.indexOf(one));

describe('one payment counts once, and two count twice', () => {
  it('pairs equal payments one to one', () =>
    expect(repeats([seen('table'), seen('table')], [seen('gpc')])).toEqual([0, -1]));

  it('tells payments apart by id, symbol, payer and day', () => {
    const known = [seen('gpc', { bankId: '1', variableSymbol: '7', counterAccount: '19/0100' })];
    const others = [
      seen('gpc', { bankId: '2', variableSymbol: '7' }),
      seen('camt', { variableSymbol: '8' }),
      seen('camt'),
      seen('camt', { variableSymbol: '7', counterAccount: '35/0100' }),
      seen('camt', { variableSymbol: '7', date: '2027-01-05' }),
      seen('gpc', { bankId: '1', variableSymbol: '7', date: '2027-02-04' }),
    ];
    for (const other of others) expect(repeats([other], known)).toEqual([-1]);
    expect(repeats([seen('camt', { bankId: '2', variableSymbol: '7' })], known)).toEqual([0]);
    expect(repeats([seen('table', { tellsSymbol: false })], known)).toEqual([0]);
  });

  it('finds a notice days before its booking, after those of the same day', () => {
    const notice = seen('notice', { date: '2027-01-02' });
    expect(repeats([seen('gpc')], [notice])).toEqual([0]);
    expect(repeats([notice], [seen('gpc')])).toEqual([0]);
    expect(repeats([seen('gpc'), seen('gpc', { date: '2027-01-02' })], [notice])).toEqual([-1, 0]);
  });

  it('adds nothing when any part of a file comes again, by any route', () => {
    const payment = fc.record({
      amount: fc.constantFrom(500, -500),
      date: fc.constantFrom('2027-01-04', '2027-01-05'),
      variableSymbol: fc.constantFrom(null, '7'),
      counterAccount: fc.constantFrom('19/0100', '35/0100'),
    });
    fc.assert(
      fc.property(
        fc.array(payment),
        fc.nat(9),
        fc.constantFrom('gpc', 'fio'),
        (all, from, route) => {
          const again = all
            .slice(from)
            .reverse()
            .map(one => seen(route, one));
          const found = repeats(
            again,
            all.map(one => seen('gpc', one)),
          );
          expect(found).not.toContain(-1);
          expect(new Set(found).size).toBe(again.length);
        },
      ),
    );
  });
});

describe('choosing a document', () => {
  const payment = { date: '2027-01-04', amount: 500, currency: 'CZK' };
  const invoice = (id, more) => ({
    id,
    customerId: 'c',
    issueDate: '2026-12-01',
    currency: 'CZK',
    remaining: 500,
    ...more,
  });
  const chosen = (documents, more) =>
    chooseDocument({ ...payment, ...more }, documents)?.id ?? null;

  it('takes only money in, in the currency of an open document', () => {
    expect(chosen([invoice('a', { remaining: 900 })])).toBe('a');
    expect(chosen([invoice('a')], { amount: -500 })).toBeNull();
    expect(chosen([invoice('a', { currency: 'EUR' })])).toBeNull();
    expect(chosen([invoice('a', { remaining: 0 })])).toBeNull();
  });

  it('settles the oldest exact one of a shared symbol, or leaves it to the user', () => {
    const later = invoice('b', { issueDate: '2027-01-01' });
    expect(chosen([later, invoice('a')])).toBe('a');
    expect(chosen([later, invoice('a')], { amount: 700 })).toBeNull();
    expect(chosen([later, invoice('a', { customerId: 'other' })])).toBeNull();
    expect(chosen([later, invoice('a', { remaining: 0 })], { date: '2026-12-05' })).toBeNull();
  });

  it('offers first the invoice that the message names', () => {
    const open = ['20270011', '20270012', '20270013'].map((number, i) =>
      invoice(number, {
        number,
        variableSymbol: number,
        customerName: i ? 'Alfa' : 'Nord Corp s.r.o.',
        remaining: 900,
        worth: null,
      }),
    );
    const described = {
      ...payment,
      variableSymbol: null,
      counterparty: 'NORD CORP',
      message: 'Invoice 20270013',
    };
    expect(rankDocuments(described, open).map(one => [one.id, one.reasons])).toEqual([
      ['20270013', ['number']],
      ['20270011', ['name']],
      ['20270012', []],
    ]);
  });
});

it('compares symbols and accounts however they are spelled', () => {
  expect(['0002027010', '000', '12345678901'].map(plainSymbol)).toEqual(['2027010', null, null]);
  expect(sameAccount('CZ6508000000192000145399', '000019-2000145399/800')).toBe(true);
  expect(sameAccount('CZ6508000000192000145399', '19-2000145399/0100')).toBe(false);
  expect(sameAccount('CZ6508000000192000145399', '200***399')).toBeNull();
});
