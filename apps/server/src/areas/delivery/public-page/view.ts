import { formatMoney } from '@haler/core';
import {
  documentFacts,
  documentLocale,
  documentTitles,
  label,
  legalNotes,
  partyDetails,
  paymentFacts,
  phrase,
  totalSteps,
  type Fact,
} from '@haler/formats/invoice-wording';
import type { Party } from '@haler/core/documents';
import { Html, html } from '../../../platform';
import type { IssuedDocument } from '../../documents';

const WORDS = {
  download: phrase('Stáhnout PDF', 'Download PDF', 'PDF herunterladen', 'Stiahnuť PDF'),
  copy: phrase('Kopírovat', 'Copy', 'Kopieren', 'Kopírovať'),
  amount: phrase('Částka', 'Amount', 'Betrag', 'Suma'),
  cancelled: phrase(
    'Zrušeno, neplaťte',
    'Cancelled, do not pay',
    'Storniert, bitte nicht zahlen',
    'Zrušené, neplaťte',
  ),
  settled: phrase('Již vyrovnáno', 'Already settled', 'Bereits ausgeglichen', 'Už vyrovnané'),
  scan: phrase(
    'Načtěte kód v bankovní aplikaci. V telefonu jej můžete uložit a nahrát.',
    'Scan the code in your banking app. On a phone, save it and upload it there.',
    'Scannen Sie den Code in Ihrer Banking-App oder laden Sie ihn dort als Bild hoch.',
    'Načítajte kód v bankovej aplikácii. V telefóne ho môžete uložiť a nahrať.',
  ),
};

const PAGE_HEAD = new Html(`<style>
.figure{font-size:30px;font-weight:700;color:#1E5BAC;margin:0}.good{color:#15803D;font-weight:600}
.row{display:flex;gap:12px;align-items:center;justify-content:space-between;padding:8px 0;border-top:1px solid #E5EAF2}
.row>b{text-align:right;flex-shrink:0;max-width:60%}.row small{display:block}.lines{white-space:pre-line}
.row button{width:auto;min-height:44px;margin:0;flex:none}.qr{display:block;margin:0 auto}
</style><script src="/i/copy.js" defer></script>`);

export const COPY_SCRIPT = `for (const button of document.querySelectorAll('[data-copy]')) {
  button.onclick = () => navigator.clipboard.writeText(button.dataset.copy).then(() => (button.textContent = '✓'));
}`;

interface Extras {
  /** A PNG, which banking apps can also load from the phone's pictures. */
  qrImage: string | null;
  payOptions: (Html | null)[];
}

export function publicPageView(document: IssuedDocument, { qrImage, payOptions }: Extras) {
  const { frozen, number, standing, balance, currency } = document;
  const { language, seller, customer } = frozen;
  const locale = documentLocale(language);
  const word = (key: keyof typeof WORDS) =>
    language === 'bilingual' ? `${WORDS[key].cs} / ${WORDS[key].en}` : WORDS[key][locale];
  const money = (amount: number) => formatMoney(amount, currency, locale);
  const row = (name: string, value: string) =>
    html`<div class="row"><span class="lines">${name}</span><b>${value}</b></div>`;
  const factRow = ({ key, value }: Fact) => row(label(key, language), value);
  const copyRow = (name: string, value: string, copied = value.replace(/\s/g, '')) =>
    html`<div class="row">
      <span><small class="muted">${name}</small><b>${value}</b></span>
      <button class="quiet" data-copy="${copied}" aria-label="${word('copy')}: ${name}">
        ${WORDS.copy[language === 'bilingual' ? 'en' : locale]}
      </button>
    </div>`;
  const partyCard = (key: 'supplier' | 'customer', party: Party) => {
    const { address, numbers } = partyDetails(frozen, party);
    return html`<section>
      <small class="muted">${label(key, language)}</small>
      <h2>${party.name}</h2>
      <p class="lines">${address.join('\n')}</p>
      ${numbers.map(factRow)}
    </section>`;
  };

  const open = standing === 'open';
  const transfer = open ? paymentFacts(frozen) : [];
  const { steps, last } = totalSteps(frozen);
  const title = `${documentTitles(frozen).join(' / ')} ${number}`;
  const body = html`<section>
      <h1>${title}</h1>
      <p class="muted">${seller.name}</p>
      <small class="muted">${label(open ? 'totalDue' : 'total', language)}</small>
      <p class="figure">${money(open ? balance : last.amount)}</p>
      ${standing === 'paid' && html`<p class="good">${label('paid', language)}</p>`}
      ${standing === 'cancelled' && html`<p class="error">${word('cancelled')}</p>`} ${payOptions}
      <a class="button quiet" href="/i/${document.publicToken}/pdf">${word('download')}</a>
    </section>
    ${
      transfer.length > 0 &&
      html`<section>
        ${
          qrImage &&
          html`<img
              class="qr"
              src="${qrImage}"
              width="220"
              height="220"
              alt="${label('qrPayment', language)}"
            />
            <p class="muted">${word('scan')}</p>`
        }
        ${copyRow(word('amount'), money(balance), money(balance).replace(locale === 'en' ? /[^\d.]/g : /[^\d,]/g, ''))}
        ${transfer.map(({ key, value }) => copyRow(label(key, language), value))}
      </section>`
    }
    <section>
      ${documentFacts(frozen).map(factRow)}
      ${frozen.lines.map(line => row(line.text, money(frozen.treatment === 'domestic' ? line.gross : line.amount)))}
      ${steps.map(step => row(step.label, money(step.amount)))}
      ${row(label('total', language), money(last.amount))}
      ${open && balance !== last.amount && row(word('settled'), money(balance - last.amount))}
      ${legalNotes(frozen).map(note => html`<p class="muted">${note}</p>`)}
    </section>
    ${partyCard('supplier', seller)} ${customer && partyCard('customer', customer)}`;
  return { language: locale, title, head: PAGE_HEAD, body };
}

export const MISSING_PAGE = {
  language: 'en',
  title: 'Haler',
  body: html`<section>
    <h1>This link does not work</h1>
    <p>Check that you have the whole link, or ask its sender for a new one.</p>
    <p lang="cs" class="muted">
      Odkaz nefunguje. Zkontrolujte, zda je celý, nebo požádejte odesílatele o nový.
    </p>
  </section>`,
};
