import { expect, test } from 'vitest';
import { fetchCreditas } from './client';

const account = { iban: 'CZ6508000000192000145399', currency: 'CZK' };
const row = (type, value) => ({
  type,
  effectiveDate: '2027-01-04',
  amount: { value, currency: 'CZK' },
});

function fetchWith(search) {
  const fetch = async (path, { body }) =>
    path.endsWith('/get') ? Response.json({ currentAccount: account }) : search(JSON.parse(body));
  const period = { from: '2027-01-01', to: '2027-01-06' };
  return fetchCreditas({ url: '', fetch }, { token: 't', accountId: 'a' }, account, period);
}

test('a debit is money out, with or without a minus', async () => {
  const transactions = [row('DEBIT', '5.00'), row('DEBIT', '-6.00'), row('CREDIT', '7.00')];
  const entries = await fetchWith(() => Response.json({ transactions }));
  expect(entries.map(one => one.amount)).toEqual([-500, -600, 700]);
});

test.each([
  ['the search', () => 250],
  ['the page', page => page.length],
])('all pages are read when itemCount counts %s', async (_, count) => {
  const rows = Array(250).fill(row('CREDIT', '1.00'));
  const entries = await fetchWith(({ pageIndex, pageItemCount }) => {
    const transactions = rows.slice(pageIndex * pageItemCount, (pageIndex + 1) * pageItemCount);
    return Response.json({ transactions, itemCount: count(transactions) });
  });
  expect(entries).toHaveLength(250);
});

test.each([
  ['{"name":"OAM_SecurityExc"}', 'refused'],
  ['{"name":"SYS_UnexpectedExc"}', 'unavailable'],
  ['<html>Internal error</html>', 'unavailable'],
])('500 with %s is %s', (body, problem) =>
  expect(fetchWith(() => new Response(body, { status: 500 }))).rejects.toMatchObject({ problem }),
);
