import type { Translated } from '@haler/core';

const en = {
  title: 'Sign in to Haler',
  intro: 'We will e-mail you a code. New here? The same code creates your account.',
  email: 'E-mail address',
  sendCode: 'Send me a code',
  codeTitle: 'Check your e-mail',
  codeSent: 'We sent a 6-digit code to {email}. It works for 10 minutes.',
  codeOnConsole:
    'This server has no mail set up, so the code for {email} is in the terminal where Haler runs.',
  code: 'Code',
  signIn: 'Sign in',
  again: 'Get a new code, or change the address',
  wrong: 'That is not the code. Check it and try again.',
  expired: 'That code no longer works. Ask for a new one.',
  tooMany: 'Too many codes were asked for. Try again later.',
  notSent: 'The e-mail could not be sent. Check the address and try again.',
  ended: 'This sign-in has ended. Go back to the app and start again.',
  back: 'Back to Haler',
  mailSubject: '{code} is your Haler code',
  mailText:
    'Your code for signing in to Haler is {code}.\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this e-mail.',
};

export type SignInTexts = typeof en;

export const TEXTS: Translated<SignInTexts> = {
  en,
  cs: {
    title: 'Přihlášení do aplikace Haler',
    intro: 'Pošleme vám kód e-mailem. Jste tu poprvé? Stejný kód vám založí účet.',
    email: 'E-mailová adresa',
    sendCode: 'Poslat kód',
    codeTitle: 'Podívejte se do e-mailu',
    codeSent: 'Na adresu {email} jsme poslali šestimístný kód. Platí 10 minut.',
    codeOnConsole:
      'Tento server nemá nastavenou poštu, proto je kód pro {email} v terminálu, kde Haler běží.',
    code: 'Kód',
    signIn: 'Přihlásit se',
    again: 'Získat nový kód nebo změnit adresu',
    wrong: 'Kód nesouhlasí. Zkontrolujte ho a zkuste to znovu.',
    expired: 'Tento kód už neplatí. Požádejte o nový.',
    tooMany: 'Požádali jste o příliš mnoho kódů. Zkuste to později.',
    notSent: 'E-mail se nepodařilo odeslat. Zkontrolujte adresu a zkuste to znovu.',
    ended: 'Toto přihlášení už skončilo. Vraťte se do aplikace a začněte znovu.',
    back: 'Zpět do aplikace',
    mailSubject: '{code} je váš kód do aplikace Haler',
    mailText:
      'Váš kód pro přihlášení do aplikace Haler je {code}.\n\nPlatí jednou, po dobu 10 minut. Pokud jste o něj nežádali, e-mail ignorujte.',
  },
  uk: {
    title: 'Вхід у Haler',
    intro: 'Ми надішлемо код на e-mail. Ви тут уперше? Цей код створить ваш обліковий запис.',
    email: 'Адреса e-mail',
    sendCode: 'Надіслати код',
    codeTitle: 'Перевірте пошту',
    codeSent: 'Ми надіслали шестизначний код на {email}. Він діє 10 хвилин.',
    codeOnConsole:
      'На цьому сервері не налаштовано пошту, тому код для {email} показано в терміналі, де працює Haler.',
    code: 'Код',
    signIn: 'Увійти',
    again: 'Отримати новий код або змінити адресу',
    wrong: 'Код не збігається. Перевірте його і спробуйте ще раз.',
    expired: 'Цей код більше не діє. Запросіть новий.',
    tooMany: 'Запитано забагато кодів. Спробуйте пізніше.',
    notSent: 'Не вдалося надіслати лист. Перевірте адресу і спробуйте ще раз.',
    ended: 'Цей вхід завершився. Поверніться в застосунок і почніть спочатку.',
    back: 'Назад у Haler',
    mailSubject: '{code} — ваш код для Haler',
    mailText:
      'Ваш код для входу в Haler: {code}.\n\nВін діє один раз протягом 10 хвилин. Якщо ви його не запитували, проігноруйте цей лист.',
  },
  ru: {
    title: 'Вход в Haler',
    intro: 'Мы пришлём код на e-mail. Вы здесь впервые? Этот же код создаст вашу учётную запись.',
    email: 'Адрес e-mail',
    sendCode: 'Прислать код',
    codeTitle: 'Проверьте почту',
    codeSent: 'Мы отправили шестизначный код на {email}. Он действует 10 минут.',
    codeOnConsole:
      'На этом сервере не настроена почта, поэтому код для {email} показан в терминале, где работает Haler.',
    code: 'Код',
    signIn: 'Войти',
    again: 'Получить новый код или изменить адрес',
    wrong: 'Код не совпадает. Проверьте его и попробуйте ещё раз.',
    expired: 'Этот код больше не действует. Запросите новый.',
    tooMany: 'Запрошено слишком много кодов. Попробуйте позже.',
    notSent: 'Не удалось отправить письмо. Проверьте адрес и попробуйте ещё раз.',
    ended: 'Этот вход завершился. Вернитесь в приложение и начните заново.',
    back: 'Назад в Haler',
    mailSubject: '{code} — ваш код для Haler',
    mailText:
      'Ваш код для входа в Haler: {code}.\n\nОн действует один раз в течение 10 минут. Если вы его не запрашивали, проигнорируйте это письмо.',
  },
};
