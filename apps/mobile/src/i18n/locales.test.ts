import 'intl-pluralrules';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import i18next from 'i18next';
import { showLanguage } from '.';

const LOCALES = join(__dirname, 'locales');
const PLURAL = /_(one|few|many|other)$/;
/** Words that Czech, or all four languages, write as English does. */
const SHARED =
  /\b(Client ID|Haler|Basic|Pro|Team|Matrix|E-mail|Logo|Limit|Export|Import|Model|Text|Web|Chat|Bot|Hybrid|Software|Marketing|Plus|Excel|Pohoda|Money|Fio|kWh|km|[A-Z\dČ]{2,})(?!\p{L})/gu;
/** Czech would have to decline the name. */
const WITHOUT_NAME = ['cs overview.hello'];

const flatten = (node, path) =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, one]) => flatten(one, `${path}.${key}`));

const textsOf = language =>
  new Map(
    readdirSync(join(LOCALES, language))
      .filter(name => name.endsWith('.json'))
      .flatMap(name =>
        flatten(JSON.parse(readFileSync(join(LOCALES, language, name), 'utf8')), name.slice(0, -5)),
      ),
  );

const english = textsOf('en');
const sourceOf = key => english.get(key.replace(PLURAL, '_other')) ?? '';
const placeholders = text =>
  [...new Set(text.match(/{{\w+}}/g))]
    .filter(one => one !== '{{count}}')
    .sort()
    .join();
const hasWords = text =>
  /\p{L}{3}/u.test(text.replace(/{{\w+}}|\S+[@/]\S+/g, '').replace(SHARED, ''));

describe.each(['cs', 'uk', 'ru'])('%s', language => {
  const texts = textsOf(language);
  const keysWhere = isWrong =>
    [...texts]
      .filter(([key, text]) => isWrong(text, sourceOf(key), key))
      .map(([key, text]) => `${key}: ${text}`);

  test('has every key and plural form, and no other', () => {
    const wanted = new Set(
      [...english.keys()].flatMap(key =>
        PLURAL.test(key)
          ? ['one', 'few', 'many', 'other'].map(form => key.replace(PLURAL, `_${form}`))
          : key,
      ),
    );
    expect([...wanted].filter(key => !texts.get(key))).toEqual([]);
    expect([...texts.keys()].filter(key => !wanted.has(key))).toEqual([]);
  });

  test('leaves no text in English', () => {
    const untranslated = (text, source) =>
      hasWords(text) && (language === 'cs' ? text === source : !/\p{Script=Cyrillic}/u.test(text));
    expect(keysWhere(untranslated)).toEqual([]);
  });

  test('fills in the same values', () => {
    expect(
      keysWhere(
        (text, source, key) =>
          placeholders(text) !== placeholders(source) &&
          !WITHOUT_NAME.includes(`${language} ${key}`),
      ),
    ).toEqual([]);
  });
});

test('Ukrainian and Russian are not mixed up', () => {
  expect([...textsOf('uk')].filter(([, text]) => /[ыэъё]/i.test(text))).toEqual([]);
  expect([...textsOf('ru')].filter(([, text]) => /[іїєґ]/i.test(text))).toEqual([]);
});

test.each([
  ['cs', /(?<!odvede )zákazní/i],
  ['uk', /оплачен|змінн\S+ символ|датов\S+ скрин|термін оплати/i],
  ['ru', /переменн\S+ символ|датов\S+ ящик|подоходн/i],
])('%s uses none of the second names that a thing could have', (language, secondNames) => {
  expect([...textsOf(language)].filter(([, text]) => secondNames.test(text))).toEqual([]);
});

test.each([
  ['cs', 3, 'za 3 dny'],
  ['cs', 5, 'za 5 dní'],
  ['uk', 21, 'за 21 день'],
  ['ru', 12, 'через 12 дней'],
])('%s counts %i days', async (language, count, text) => {
  await showLanguage(language);
  expect(i18next.t('deadline.inDays', { count })).toBe(text);
});
