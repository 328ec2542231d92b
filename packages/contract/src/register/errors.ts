import type { ErrorTable } from '../error-table';

export const registerErrors = {
  register_not_found: {
    status: 422,
    en: 'The register does not know this number. Check it, or enter the details by hand.',
    cs: 'Rejstřík toto číslo nezná. Zkontrolujte je, nebo údaje vyplňte ručně.',
    uk: 'У реєстрі немає цього номера. Перевірте його або введіть дані вручну.',
    ru: 'В реестре нет этого номера. Проверьте его или введите данные вручную.',
  },
  register_unavailable: {
    status: 503,
    en: 'The register is not answering. Try again later, or enter the details by hand.',
    cs: 'Rejstřík neodpovídá. Zkuste to později, nebo údaje vyplňte ručně.',
    uk: 'Реєстр не відповідає. Спробуйте пізніше або введіть дані вручну.',
    ru: 'Реестр не отвечает. Попробуйте позже или введите данные вручную.',
  },
  register_hides_name: {
    status: 422,
    en: 'The VAT number is valid, but its country does not disclose the name. Enter it by hand.',
    cs: 'DIČ je platné, ale jeho stát název nezveřejňuje. Vyplňte ho ručně.',
    uk: 'Номер ПДВ чинний, але ця країна не розкриває назви. Введіть її вручну.',
    ru: 'Номер НДС действителен, но эта страна не раскрывает название. Введите его вручную.',
  },
} satisfies ErrorTable;
