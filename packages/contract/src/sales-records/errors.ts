import type { ErrorTable } from '../error-table';

export const salesRecordsErrors = {
  sales_certificate_unreadable: {
    status: 400,
    en: 'The certificate cannot be opened. Check the .p12 file and its password.',
    cs: 'Certifikát nelze otevřít. Zkontrolujte soubor .p12 a heslo.',
    uk: 'Не вдалося відкрити сертифікат. Перевірте файл .p12 і пароль.',
    ru: 'Не удалось открыть сертификат. Проверьте файл .p12 и пароль.',
  },
  sales_certificate_refused: {
    status: 400,
    en: 'The certificate has expired, or the tax office refused it. Get a new one on the tax portal.',
    cs: 'Certifikát vypršel, nebo ho finanční správa odmítla. Získejte nový na daňovém portálu.',
    uk: 'Сертифікат прострочений, або податкова його відхилила. Отримайте новий на податковому порталі.',
    ru: 'Сертификат просрочен, или налоговая его отклонила. Получите новый на налоговом портале.',
  },
} satisfies ErrorTable;
