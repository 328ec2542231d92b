import { expect, it } from 'vitest';
import { MailError, htmlToLines, parseMail } from '../mail';
import { isBankAddress, readNotice } from '.';

const raw = (body, type = 'text/plain') =>
  `From: a@bank.test\nDate: Mon, 04 Jan 2027 23:30:00 +0000\nContent-Type: ${type}; charset=utf-8\n\n${body}`;
async function read(body, type) {
  const entries = await readNotice(await parseMail(Buffer.from(raw(body, type))), new Date());
  return entries.map(one => [one.date, one.amount, one.currency, one.variableSymbol]);
}

it.each([
  [
    'Přišly peníze\nZůstatek: 9 000,00 Kč\nČástka: 1,234.50 EUR\nPopis: platba VS:0027010',
    123450,
    'EUR',
    '27010',
  ],
  ['Odešly peníze\nČástka 500 Kč\nVariabilní symbol 12', -50000, 'CZK', '12'],
  ['Částka:\n+500,00\nVS:\nKS: 0308', 50000, null, null],
  ['> Na účet dorazila platba ve výši 500 Kč.\n> *VS:* 12', 50000, 'CZK', '12'],
  ['Příchozí platba\nZpráva: x - částka: 9 000 - VS: 13\nČástka: 1,00\nVS:', 100, null, null],
  ['Příchozí platba\nZpráva pro příjemce\nČástka: 9 000\nČástka\n1,00', 100, null, null],
  [
    'Příchozí platba\nČástka: 1,00\nVS: 12\nZa odchozí platby a blokace neplatíte.',
    100,
    null,
    '12',
  ],
])('reads %j, dated by the header in Prague', async (body, ...rest) =>
  expect(await read(body)).toEqual([['2027-01-05', ...rest]]),
);

it.each([
  'Zůstatek se snížil o částku 289,00 CZK (Blokace).\nčástka: 289,00 CZK',
  'Platba nebyla provedena.\nČástka: 500 Kč\nVS: 12',
  'Půjčka ve výši 500 000 Kč na cokoli!',
  'Zůstatek: 500 Kč',
  'Uhraďte prosím splátku.\nČástka: 500 Kč\nVariabilní symbol: 12',
  'Nová karta dorazila 12. ledna.',
])('finds no payment in %j', async body => expect(await read(body)).toEqual([]));

it('reads several payments of one mail', async () => {
  const one = (amount, symbol) =>
    `Účet: 19/0300\nDatum: 2.1.2027\nČástka: ${amount}\nVS: ${symbol}\n`;
  expect(await read(one('+5,00', 1) + one('-7,00', ''))).toEqual([
    ['2027-01-02', 500, null, '1'],
    ['2027-01-02', -700, null, null],
  ]);
});

it('reads an HTML table, also in a mail forwarded as an attachment', async () => {
  const html =
    '<table><tr><td>Částka</td><td>+1.200,50&nbsp;Kč</td></tr><tr><td>VS</td><td>7</td></tr></table>';
  const forwarded = `--b\nContent-Type: message/rfc822\nContent-Disposition: attachment\n\n${raw(html, 'text/html')}\n--b--`;
  const expected = [['2027-01-05', 120050, 'CZK', '7']];
  expect(await read(html, 'text/html')).toEqual(expected);
  expect(await read(forwarded, 'multipart/mixed; boundary=b')).toEqual(expected);
});

it('knows a bank by its whole domain', () => {
  const senders = ['automat@fio.cz', 'a@fio.cz.example.com', 'a@notfio.cz', 'fio.cz@example.com'];
  expect(senders.map(isBankAddress)).toEqual([true, false, false, false]);
});

it('reads only the first 20,000 tags of a mail', () => {
  const html = `${'<br>'.repeat(19_000)}early${'<br>'.repeat(1000)}late`;
  expect(htmlToLines(html).trim()).toBe('early');
});

it('refuses a mail with endless headers, and passes over one that is only enclosed', async () => {
  const content = Buffer.from('Date: x\n'.repeat(200_000));
  await expect(parseMail(content)).rejects.toThrow(MailError);
  const mail = await parseMail(Buffer.from(raw('See the attachment')));
  const attachments = [{ contentType: 'message/rfc822', content }];
  expect(await readNotice({ ...mail, attachments }, new Date())).toEqual([]);
});

it.each([
  ['Card transaction\nDate and time: 2 January 2027 10:00\nAmount: 80.00 CZK', -8000, null],
  [
    'Platba z účtu 19/0100 na Váš účet, částka 80,00 CZK, datum splatnosti 2.1.2027, variabilní symbol platby 12.',
    8000,
    '12',
  ],
  ['Na účet 19/0100 jsme Vám 2. 1. 2027 připsali 80 Kč s variabilním symbolem 12.', 8000, '12'],
  ['Z účtu 19/0100 bylo dne 2.1.2027 odepsáno 80,00 Kč.', -8000, null],
  ['Provedli jsme inkaso.\nČástka: 80 Kč\nDatum: 2.1.2027', -8000, null],
  ['Částka (Kč) ..... +80,00\nVar. symb.: 12\nDatum valuty: 2.1.2027', 8000, '12'],
  ['Amount sent: CZK 80.00\nPosted on: 2 January 2027\nVariable code: 12', -8000, '12'],
  [
    'From: a@bank.test\nDate: Sat, Jan 2, 2027 at 9:15 AM\nSubject: Odešla platba\n\n> Částka: 80 Kč',
    -8000,
    null,
  ],
  ['Od: a@bank.test\nOdesláno: sobota 2. ledna 2027 9:15\n\nČástka: +80 Kč', 8000, null],
])('takes the day, direction and symbol from %j', async (body, amount, symbol) =>
  expect(await read(body)).toEqual([['2027-01-02', amount, 'CZK', symbol]]),
);

it('reads a table with a row for each payment, in the direction of its heading', async () => {
  const rows = [
    ['Protiúčet', 'Datum', 'VS', 'Částka'],
    ['19/0100', '2.1.2027', '', '5,00 Kč'],
    ['19/0100', '3.1.2027', '12', '7,00 Kč'],
    ['Celkem', '', '', '12,00 Kč'],
  ].map(cells => `<tr><td>${cells.join('</td><td>')}</td></tr>`);
  expect(await read(`<p>Odchozí platby</p><table>${rows.join('')}</table>`, 'text/html')).toEqual([
    ['2027-01-02', -500, 'CZK', null],
    ['2027-01-03', -700, 'CZK', '12'],
  ]);
});

it.each([
  ['noreply@wise.com', '12'],
  ['a@bank.test', null],
])('takes a bare reference from %s as the symbol %s', async (from, variableSymbol) => {
  const mail = await parseMail(Buffer.from(raw('You received 1,200 EUR.\nReference:\n12')));
  expect(await readNotice({ ...mail, from }, new Date())).toMatchObject([
    { amount: 120_000, variableSymbol },
  ]);
});
