import { writeIsdoc } from '@haler/formats/isdoc';
import { exampleDocument } from '../../tools/samples/example-documents';

const pad = (value: number, length: number) => String(value).padStart(length, '0');

export const SENTENCES = [
  'Invoice Vltava Print 6 hours of editing at 900 CZK + 21% VAT and postage 90, due in 14 days',
  'Vystav zálohovou fakturu pro IČO 27074358 na 2,5 tis. Kč bez DPH, sleva 10 %, splatnost 15. 3. 2027',
  'Виставити рахунок Depo 33 на двадцять п’ять годин по 40 євро, щомісяця до 5 числа',
  'Счёт для Vltava Print: 3 x 1 200,50 крон за перевод, оплата через 2 недели',
  'Credit note to 20270012 for half, dated 3 days ago',
];

export const CHAT_TURNS = [
  ...SENTENCES,
  'yes, but 8 hours and 500 not 450',
  'take the printing off, add 2 more hours and make it due in 30 days',
  'zaplatil jsem včera 1 250 Kč kartou za benzín, DPH 21 %',
  'how much did I earn in the last 3 months of 2026?',
  'Vltava paid 5000 for 20270012 on 3.3., send it to eva@example.com',
];

export const RECEIPTS = [
  'Papírnictví Sojka s.r.o.\nIČO: 27074358  DIČ: CZ27074358\n5.3.2026 10:42\nKáva  112,00 A\nHrnek  242,00 B\nCelkem  354,00\nSpropitné  46,00\nKarta  400,00\nA DPH 12%  12,00\nB DPH 21%  42,00',
  'Faktura č. 2026-17\nDodavatel: Dílna Jasan s.r.o.\nDatum vystavení: 5. 3. 2026  Splatnost: 19. března 2026\nSazba    12 %       21 %\nZáklad   1 000,00   2 500,00\nDPH      120,00     525,00\nCelkem k úhradě  4 145,00 Kč',
  'Larch Tools Inc.\nInvoice number  A-17\nDate  March 5, 2026\nSubtotal  $20.00\nVAT 21%  $4.20\nTotal  $24.20\n1 USD = 21.50 CZK',
];

export const QR_CODES = [
  'SPD*1.0*ACC:CZ6508000000192000145399*AM:354.00*CC:CZK*DT:20260319*X-VS:17*X-INV:SID%2A1.0%2AID:17%2ADD:20260305%2AINI:27074358%2ATB0:200.00%2AT0:42.00',
  'SID*1.0*ID:17*DD:20260305*DUZP:20260305*AM:354.00*CC:EUR*FX:24.5*TB1:100*T1:12*NTB:242*TD:1',
  'BCD\n002\n1\nSCT\n\nLarch\nCZ6508000000192000145399\nEUR24.20\n\n\n17',
];

export const LETTERS = [
  'Finanční úřad pro Kraj Vzorový\nČ. j.: 1234/27/2001-50522\nVe Vzorově dne 2. 2. 2027\n\nVýzva k odstranění vad\n\nSprávce daně Vás podle § 74 zákona č. 280/2009 Sb. vyzývá, abyste do 15 dnů od doručení uhradil nedoplatek 12 400,50 Kč. Odvolání lze podat do dvou měsíců od oznámení.',
  'Městský úřad Vzorov\nSp. zn.: MV/12/2027\n\nPříkaz\n\nUkládá se pokuta ve výši 1.500,- Kč, splatná do 31. března 2027. Jednání se koná dne 1. 3. 2027. Doklady zašlete nejpozději 5 pracovních dnů před jednáním.',
];

export const REPLY_NOTES = [
  'I paid 12 400 CZK on 3 February. I need 14 more days because I am ill; the invoices are attached.',
  'Zaplatil jsem 1 500 Kč dne 3. 2. 2027.\nProsím o prodloužení lhůty do 1. 3.',
];

export const TABLES = [
  'Výpis z účtu\nDatum;Částka;Měna;VS;Protiúčet;Zpráva;ID pohybu\n4.1.2027;12 400,00;CZK;2027010;19/0100;"Za ""překlad""";71\n15.1.2027;-350,50;CZK;;;Poplatek;72',
  'Date,Debit,Credit,Currency,Description,Balance\n2027-01-04,,"1,240.00",EUR,Invoice 2027010,1240.00\n2027-01-15,3.50,,EUR,Fee,1236.50',
];

export const STATEMENTS = [
  ...TABLES,
  `074${pad(2000145399, 16)}${'Firma'.padEnd(20)}010127${pad(0, 14)}+${pad(5000, 14)}+\r\n` +
    `075${pad(2000145399, 16)}${pad(19, 16)}${pad(71, 13)}${pad(5000, 12)}2${pad(2027010, 10)}0001000308${pad(0, 10)}040127${'Zofie'.padEnd(20)}01102050127\r\n078Za preklad`,
  ':20:X\n:25:0300/2000145399\n:60F:C261230EUR0,\n:61:2612310104C150,FMSC //55\n:86:111?00Payer?22VS:2027010?23SS:\n:61:2701040104RC50,5NMSC //56\n:62F:C270104EUR99,50',
  '<Document><BkToCstmrStmt><Stmt><Acct><Id><IBAN>CZ6508000000192000145399</IBAN></Id></Acct><Ntry><Amt Ccy="CZK">10.5</Amt><CdtDbtInd>CRDT</CdtDbtInd><Sts>BOOK</Sts><BookgDt><Dt>2027-01-04</Dt></BookgDt><NtryDtls><TxDtls><Refs><EndToEndId>/VS7/SS</EndToEndId></Refs></TxDtls></NtryDtls></Ntry></Stmt></BkToCstmrStmt></Document>',
];

const mail = (type: string, body: string) =>
  `From: a@bank.test\nSubject: Platba\nDate: Mon, 04 Jan 2027 23:30:00 +0000\nContent-Type: ${type}; charset=utf-8\n\n${body}`;

export const NOTICES = [
  mail(
    'text/plain',
    'Příchozí platba\nDatum: 4. 1. 2027\nZůstatek: 9 000,00 Kč\nČástka: 1 234,50 EUR\nProtiúčet: 19-2000145399/0800\nVS: 27010',
  ),
  mail(
    'text/plain',
    'From: b@bank.test\nSubject: Platba\n> Na účet dorazila platba ve výši 500 Kč.\n> *VS:* 12',
  ),
  mail(
    'text/html',
    '<p>Přišly peníze</p><table><tr><td>Částka</td><td>+500,00 CZK</td></tr><tr><td>Variabilní symbol</td><td>12</td></tr></table>',
  ),
];

export const ISDOCS = [writeIsdoc(exampleDocument()).replace(/>\s+</g, '><')];

const STORMWARE = 'http://www.stormware.cz/schema/version_2';

export const IMPORTS = [
  ...ISDOCS,
  'Číslo dokladu;Odběratel;IČO;Datum vystavení;Datum splatnosti;Celkem;DPH;Měna;Kurz\n20260001;Vltava Print s.r.o.;27074358;15.3.2026;29.3.2026;1 210,00;210,00;EUR;24,5',
  `<dataPack xmlns="${STORMWARE}/data.xsd"><dataPackItem><invoice xmlns="${STORMWARE}/invoice.xsd"><invoiceHeader><invoiceType>issuedInvoice</invoiceType><number><numberRequested>20260001</numberRequested></number><date>2026-03-05</date><dateDue>2026-03-19</dateDue><partnerIdentity><address><company>Vltava</company><ico>27074358</ico></address></partnerIdentity></invoiceHeader><invoiceDetail><invoiceItem><text>Tisk</text><quantity>2</quantity><rateVAT value="21">high</rateVAT><discountPercentage>0</discountPercentage><homeCurrency><unitPrice>500</unitPrice></homeCurrency></invoiceItem></invoiceDetail><invoiceSummary><homeCurrency><priceHigh>1000</priceHigh><priceHighVAT>210</priceHighVAT></homeCurrency></invoiceSummary></invoice></dataPackItem></dataPack>`,
  '<MoneyData><SeznamFaktVyd><FaktVyd><Doklad>20260001</Doklad><Vystaveno>2026-03-05</Vystaveno><Druh>N</Druh><SazbaDPH1>12</SazbaDPH1><SazbaDPH2>21</SazbaDPH2><SouhrnDPH><Zaklad22>1000</Zaklad22><DPH22>210</DPH22></SouhrnDPH><Celkem>1210</Celkem><DodOdb><ObchNazev>Vltava</ObchNazev></DodOdb><SeznamPolozek><Polozka><Popis>Tisk</Popis><PocetMJ>2</PocetMJ><SazbaDPH>21</SazbaDPH><Cena>500</Cena><CenaTyp>0</CenaTyp></Polozka></SeznamPolozek></FaktVyd></SeznamFaktVyd></MoneyData>',
];

export const DATA_MESSAGES = [
  '<q:R xmlns:q="http://isds.czechpoint.cz/v20/message"><q:dmReturnedMessage><q:dmDm><q:dmID>7</q:dmID><q:dmSender>Úřad</q:dmSender><q:dmFiles><q:dmFile dmFileDescr="a.xml"><q:dmXMLContent><a>ř</a></q:dmXMLContent></q:dmFile><q:dmFile dmFileDescr="b.txt"><q:dmEncodedContent>YWhvaj8=</q:dmEncodedContent></q:dmFile></q:dmFiles></q:dmDm><q:dmDeliveryTime>2027-02-01T00:30:00+01:00</q:dmDeliveryTime></q:dmReturnedMessage></q:R>',
];

const open = (type: number, ...parts: Buffer[]) =>
  Buffer.concat([Buffer.from([type, 0x80]), ...parts, Buffer.from([0, 0])]);

function leaf(type: number, bytes: Buffer) {
  const head = Buffer.from([type, 0x84, 0, 0, 0, 0]);
  head.writeUInt32BE(bytes.length, 2);
  return Buffer.concat([head, bytes]);
}

/** The outline of a ZFO file, without a seal. */
export function zfoOf(xml: string): Buffer {
  const id = leaf(6, Buffer.from([42, 1]));
  const content = open(0x30, id, open(0xa0, leaf(4, Buffer.from(xml))));
  return open(0x30, id, open(0xa0, open(0x30, leaf(2, Buffer.from([1])), open(0x31), content)));
}
