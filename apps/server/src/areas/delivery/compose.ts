import { formatDay, formatIban, formatMoney, ibanToCzechAccount, type Locale } from '@haler/core';
import { paymentFacts } from '@haler/formats/invoice-wording';
import QRCode from 'qrcode';
import { getUser, html, type Mail, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { publicLink, currentQr, loadDocumentPdf, type IssuedDocument } from '../documents';
import type { StoredMail } from './tables';
import { CUSTOMER_TEXTS } from './texts';

/** What is owed at the moment of sending, and where to pay it. */
function paymentRows(
  { frozen, standing, balance, currency, dueDate }: IssuedDocument,
  locale: Locale,
): string[][] {
  if (standing !== 'open') return [];
  const texts = CUSTOMER_TEXTS[locale];
  const account = paymentFacts(frozen).length > 0 ? frozen.account : null;
  const rows = [
    [texts.toPay, formatMoney(balance, currency, locale)],
    [texts.dueDate, dueDate && formatDay(dueDate, locale)],
    [texts.accountNumber, account && currency === 'CZK' && ibanToCzechAccount(account.iban)],
    ['IBAN', account && formatIban(account.iban)],
    ['BIC', account?.bic],
    [texts.variableSymbol, account && frozen.variableSymbol],
  ];
  return rows.filter((row): row is string[] => Boolean(row[1]));
}

export async function composeMail(
  scope: Scope,
  mail: StoredMail,
  document: IssuedDocument,
): Promise<Mail> {
  const { platform } = scope;
  const texts = CUSTOMER_TEXTS[mail.locale];
  const company = await getCompany(scope);
  const rows = paymentRows(document, mail.locale);
  const link = publicLink(platform, document);
  const qr = currentQr(document, scope.today());

  const attachments: Mail['attachments'] = [];
  if (mail.kind !== 'thanks') {
    const { name, bytes, contentType } = await loadDocumentPdf(scope, document.id);
    attachments.push({ filename: name, content: bytes, contentType });
  }
  if (qr)
    attachments.push({
      filename: 'qr.png',
      cid: 'qr',
      content: await QRCode.toBuffer(qr, { scale: 4 }),
      contentType: 'image/png',
    });

  const body = html`<div
    style="font: 15px/1.5 system-ui, sans-serif; color: #111827; max-width: 560px"
  >
    <p>${mail.text.split('\n').map(line => html`${line}<br />`)}</p>
    <table cellpadding="4">
      ${rows.map(
        ([name, value]) =>
          html`<tr>
            <td style="color: #5b6472">${name}</td>
            <td><b>${value}</b></td>
          </tr>`,
      )}
    </table>
    ${qr && html`<p><img src="cid:qr" width="180" height="180" alt="QR" /><br />${texts.scan}</p>`}
    ${link && html`<p><a href="${link}">${texts.online}</a></p>`}
  </div>`;
  return {
    to: mail.to,
    fromName: company.name,
    replyTo: company.email ?? (await getUser(platform, scope.ownerId)).email,
    // The same on every try, so that a mail sent twice around a crash shows as one.
    messageId: `<${mail.id}@${platform.settings.MAIL_FROM?.split('@')[1] ?? 'localhost'}>`,
    subject: mail.subject,
    text: [
      mail.text,
      rows.map(row => row.join(': ')).join('\n'),
      link && `${texts.online}: ${link}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
    html: body.markup,
    attachments,
  };
}
