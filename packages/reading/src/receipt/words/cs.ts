import type { ReceiptWords } from './types';

export const cs: ReceiptWords = {
  gross:
    'včetně DPH, vč. DPH, s DPH, včetně daně, s daní, fakturováno celkem, celková částka, celková cena, konečná cena',
  total:
    'celkem, součet, suma, úhrn*, dohromady, útrata, cena celkem, fakturovaná částka, aktuální vyúčtování, jízdné',
  toPay:
    'k úhradě, k platbě, k zaplacení, k placení, k doplacení, zaplatit, k vrácení, k výplatě, uhraďte, zaplaťte, doplatek, zbývá uhradit, zbývá zaplatit',
  subtotal:
    'mezisoučet, součet položek, počet, položek, kusů, body, bodů, hmotnost, zůstatek, převod z, před slevou',
  net: 'bez DPH, bez daně, základ*, zákl',
  vat: 'DPH, daň, daně, daní, sazb*, rekapitulace',
  untaxed:
    'mimo DPH, osvobozen*, nepodléhá, není předmětem, mimo režim, nedaňov*, nulová, místní poplatek, poplatek z pobytu, vratný obal, vratné obaly',
  discount: 'slev*, ušetřil*, úspora, rabat, úrok*, penále',
  rounding: 'zaokr*, haléřové, vyrovnání',
  card: 'karta, kartou, karty, bezkontaktn*',
  cash: 'hotovost*, hotově, dobírk*',
  transfer: 'převodem, příkazem, bankovní převod, inkas*',
  paid: 'zaplaceno, uhrazeno, placeno, neplaťte, nehraďte, částka, platba, platby, úhrada',
  tendered: 'přijato, vráceno, vrátit, zpět, nazpět, vydáno',
  extra:
    'spropitn*, dýško, minul*, předchoz*, dluh, dlužn*, neuhrazen*, výběr hotovosti, platby třetím',
  advance: 'záloh*, odpočet, předplac*, uhrazeno předem',
  exchangeRate: 'kurz*, kurs, přepoč*',
  invoice: 'faktura, vyúčtování',
  creditNote: 'dobropis, vratka, vrácení zboží, vrácení peněz, storno, refundace',
  correction: 'opravný daňový doklad, opravný doklad, opravná faktura',
  proforma:
    'zálohová faktura, zálohový list, výzva k platbě, výzva k úhradě, proforma*, cenová nabídka',
  reverseCharge: 'daň odvede zákazník, přenesená daňová, přenesení daňové, přenesené daňové',
  supplier:
    'dodavatel, prodávající, prodejce, zhotovitel, provozovatel, provozuje, poskytovatel, pronajímatel, vystavitel, dopravce',
  buyer:
    'odběratel, kupující, zákazník, objednatel, nájemce, plátce účtu, klient, příjemce, fakturační adresa, fakturační údaje',
  documentName:
    'faktur*, doklad*, dokl, účtenk*, účet, paragon*, prodejk*, účt, dobropis*, vyúčtování, stvrzenk*',
  numberSign: 'číslo, č',
  taxableDate:
    'DUZP, DUP, UZP, plnění, zdanit*, zdan, přijetí platby, přijetí úplaty, důvodu opravy, provedení opravy',
  issueDate: 'vystav*, vyhotov*, datum prodeje, datum dokladu, datum nákupu',
  dueDate: 'splatn*, zaplaťte do, uhraďte do',
  paidDate: 'uhrazeno, zaplaceno, datum úhrady, datum platby',
  plainDate: 'datum, dne',
  otherDate:
    'objedn*, obdob*, příjezd*, odjezd*, záruk*, platn*, původn*, ze dne, k faktuře, k dokladu, přijato, příští, expir*, exp, smlouv*, záloh*, kurz*, zapsán*, naklád*, vyklád*, tisk*, vytištěno, od, do, z',
  months:
    'leden ledna led, únor února úno, březen března bře, duben dubna dub, květen května kvě, červen června čvn čer, červenec července čvc črv, srpen srpna srp, září zář, říjen října říj, listopad listopadu lis, prosinec prosince pro',
};
