import type { ErrorTable } from '../error-table';

export const closingErrors = {
  not_your_address: {
    status: 422,
    en: 'Type the address that you are signed in with.',
    cs: 'Napište adresu, se kterou jste přihlášeni.',
    uk: 'Введіть адресу, з якою ви ввійшли.',
    ru: 'Введите адрес, с которым вы вошли.',
  },
} satisfies ErrorTable;
