import type { ErrorTable } from '../error-table';

export const deliveryErrors = {
  mail_not_set_up: {
    status: 422,
    en: 'This server cannot send e-mail. Download or share the PDF instead.',
    cs: 'Tento server neumí odesílat e-maily. PDF si stáhněte nebo ho sdílejte.',
    uk: 'Цей сервер не може надсилати листи. Завантажте PDF або поділіться ним.',
    ru: 'Этот сервер не может отправлять письма. Скачайте PDF или поделитесь им.',
  },
  no_recipient: {
    status: 422,
    en: 'This customer has no e-mail address. Add one, or share the PDF.',
    cs: 'Odběratel nemá e-mailovou adresu. Doplňte ji, nebo PDF sdílejte.',
    uk: 'У клієнта немає адреси e-mail. Додайте її або поділіться PDF.',
    ru: 'У клиента нет адреса e-mail. Добавьте его или поделитесь PDF.',
  },
  send_before_issue: {
    status: 422,
    en: 'Issue the draft before you send it.',
    cs: 'Koncept před odesláním vystavte.',
    uk: 'Перш ніж надсилати, виставте чернетку.',
    ru: 'Прежде чем отправлять, выставьте черновик.',
  },
  nothing_to_remind: {
    status: 422,
    en: 'Nothing is owed on this document, so no reminder is needed.',
    cs: 'Na tomto dokladu není nic dlužného, upomínka není potřeba.',
    uk: 'За цим документом немає боргу, нагадування не потрібне.',
    ru: 'По этому документу нет долга, напоминание не нужно.',
  },
} satisfies ErrorTable;
