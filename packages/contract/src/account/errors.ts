import type { ErrorTable } from '../error-table';

export const accountErrors = {
  sign_in_failed: {
    status: 400,
    en: 'Signing in did not work. Start again.',
    cs: 'Přihlášení se nezdařilo. Začněte znovu.',
    uk: 'Не вдалося увійти. Почніть спочатку.',
    ru: 'Не удалось войти. Начните заново.',
  },
  sign_in_unavailable: {
    status: 503,
    en: 'The sign-in service is not answering. Try again in a moment.',
    cs: 'Přihlašovací služba neodpovídá. Zkuste to za chvíli.',
    uk: 'Служба входу не відповідає. Спробуйте трохи згодом.',
    ru: 'Служба входа не отвечает. Попробуйте чуть позже.',
  },
  email_not_verified: {
    status: 403,
    en: 'Verify your e-mail address with your sign-in provider first.',
    cs: 'Nejprve si u poskytovatele přihlášení ověřte e-mail.',
    uk: 'Спершу підтвердьте адресу e-mail у свого провайдера входу.',
    ru: 'Сначала подтвердите адрес e-mail у своего провайдера входа.',
  },
} satisfies ErrorTable;
