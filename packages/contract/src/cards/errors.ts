import type { ErrorTable } from '../error-table';

export const cardsErrors = {
  card_key_unreadable: {
    status: 400,
    en: 'This is not the right kind of key. Use the whole file, from its BEGIN line to its END line.',
    cs: 'Toto není správný druh klíče. Použijte celý soubor od řádku BEGIN po řádek END.',
    uk: 'Це ключ не того типу. Використайте весь файл, від рядка BEGIN до рядка END.',
    ru: 'Это ключ не того типа. Используйте весь файл, от строки BEGIN до строки END.',
  },
  card_gateway_refused: {
    status: 422,
    en: 'The gateway refused the merchant ID or the private key. Check that the bank has activated both.',
    cs: 'Brána odmítla ID obchodníka nebo soukromý klíč. Ověřte, že je banka aktivovala.',
    uk: 'Шлюз відхилив ID продавця або приватний ключ. Перевірте, чи банк їх активував.',
    ru: 'Шлюз отклонил ID продавца или закрытый ключ. Проверьте, активировал ли их банк.',
  },
  card_gateway_key_wrong: {
    status: 422,
    en: 'The gateway’s answer does not match its public key. Download the current one from the bank.',
    cs: 'Odpověď brány neodpovídá jejímu veřejnému klíči. Stáhněte si od banky aktuální.',
    uk: 'Відповідь шлюзу не відповідає його публічному ключу. Завантажте актуальний ключ у банку.',
    ru: 'Ответ шлюза не соответствует его открытому ключу. Скачайте актуальный ключ в банке.',
  },
  card_gateway_unavailable: {
    status: 503,
    en: 'The card gateway is not answering. Try again later.',
    cs: 'Platební brána neodpovídá. Zkuste to později.',
    uk: 'Платіжний шлюз не відповідає. Спробуйте пізніше.',
    ru: 'Платёжный шлюз не отвечает. Попробуйте позже.',
  },
} satisfies ErrorTable;
