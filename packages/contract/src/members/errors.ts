import type { ErrorTable } from '../error-table';

export const membersErrors = {
  already_member: {
    status: 422,
    en: 'This person already has access. Change their role instead.',
    cs: 'Tato osoba už přístup má. Změňte raději její roli.',
    uk: 'Ця людина вже має доступ. Натомість змініть її роль.',
    ru: 'У этого человека уже есть доступ. Вместо этого измените его роль.',
  },
  owner_stays: {
    status: 422,
    en: 'The person who set the company up stays its owner.',
    cs: 'Kdo firmu založil, zůstává jejím vlastníkem.',
    uk: 'Той, хто створив компанію, залишається її власником.',
    ru: 'Тот, кто создал компанию, остаётся её владельцем.',
  },
  invitation_gone: {
    status: 404,
    en: 'This invitation has expired, was withdrawn or is for another address. Ask for a new one.',
    cs: 'Pozvánka vypršela, byla zrušena nebo patří jiné adrese. Požádejte o novou.',
    uk: 'Запрошення прострочене, скасоване або надіслане на іншу адресу. Попросіть нове.',
    ru: 'Приглашение истекло, отозвано или отправлено на другой адрес. Попросите новое.',
  },
  invitation_beyond_plan: {
    status: 422,
    en: 'The company’s plan has no room for you at present. Ask its owner.',
    cs: 'Tarif firmy pro vás teď nemá místo. Obraťte se na jejího vlastníka.',
    uk: 'У тарифі компанії зараз немає для вас місця. Зверніться до її власника.',
    ru: 'В тарифе компании сейчас нет для вас места. Обратитесь к её владельцу.',
  },
} satisfies ErrorTable;
