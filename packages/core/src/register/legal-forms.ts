import type { Translated, UiLanguage } from '../languages';

export const isNaturalPerson = (legalForm: string | null) =>
  /^(10[0-8]|42[45])$/.test(legalForm ?? '');

/** Codes of the Czech Statistical Office's list of legal forms; the first match wins. */
// prettier-ignore
const FORMS: [codes: RegExp, name: Translated][] = [
  [/^(10[0-8]|42[45])$/, { en: 'Self-employed', cs: 'OSVČ', uk: 'Підприємець', ru: 'Предприниматель' }],
  [/^111$/, { en: 'General partnership', cs: 'Veřejná obchodní společnost', uk: 'Повне товариство', ru: 'Полное товарищество' }],
  [/^112$/, { en: 'Limited company', cs: 'Společnost s ručením omezeným', uk: 'ТОВ', ru: 'ООО' }],
  [/^113$/, { en: 'Limited partnership', cs: 'Komanditní společnost', uk: 'Командитне товариство', ru: 'Коммандитное товарищество' }],
  [/^11[78]$/, { en: 'Foundation', cs: 'Nadace nebo nadační fond', uk: 'Фонд', ru: 'Фонд' }],
  [/^121$/, { en: 'Joint-stock company', cs: 'Akciová společnost', uk: 'Акціонерне товариство', ru: 'Акционерное общество' }],
  [/^141$/, { en: 'Public benefit company', cs: 'Obecně prospěšná společnost', uk: 'Суспільно корисне товариство', ru: 'Общественно полезное общество' }],
  [/^145$/, { en: 'Flat owners’ association', cs: 'Společenství vlastníků jednotek', uk: 'Об’єднання співвласників', ru: 'Товарищество собственников' }],
  [/^161$/, { en: 'Non-profit institute', cs: 'Ústav', uk: 'Неприбуткова установа', ru: 'Некоммерческое учреждение' }],
  [/^205$/, { en: 'Cooperative', cs: 'Družstvo', uk: 'Кооператив', ru: 'Кооператив' }],
  [/^301$/, { en: 'State enterprise', cs: 'Státní podnik', uk: 'Державне підприємство', ru: 'Государственное предприятие' }],
  [/^325$/, { en: 'State body', cs: 'Organizační složka státu', uk: 'Державний орган', ru: 'Государственный орган' }],
  [/^33[12]$/, { en: 'Publicly funded organisation', cs: 'Příspěvková organizace', uk: 'Бюджетна організація', ru: 'Бюджетная организация' }],
  [/^(42[126]|501)$/, { en: 'Branch', cs: 'Odštěpný závod', uk: 'Філія', ru: 'Филиал' }],
  [/^601$/, { en: 'University', cs: 'Vysoká škola', uk: 'Заклад вищої освіти', ru: 'Высшее учебное заведение' }],
  [/^641$/, { en: 'School', cs: 'Školská právnická osoba', uk: 'Навчальний заклад', ru: 'Учебное заведение' }],
  [/^661$/, { en: 'Public research institution', cs: 'Veřejná výzkumná instituce', uk: 'Наукова установа', ru: 'Научное учреждение' }],
  [/^7(0[16]|3[16])$/, { en: 'Association', cs: 'Spolek', uk: 'Громадське об’єднання', ru: 'Общественное объединение' }],
  [/^72[123]$/, { en: 'Religious organisation', cs: 'Církevní organizace', uk: 'Релігійна організація', ru: 'Религиозная организация' }],
  [/^801$/, { en: 'Municipality', cs: 'Obec', uk: 'Громада', ru: 'Муниципалитет' }],
  [/^804$/, { en: 'Region', cs: 'Kraj', uk: 'Край', ru: 'Край' }],
  [/^932$/, { en: 'European company', cs: 'Evropská společnost', uk: 'Європейська компанія', ru: 'Европейская компания' }],
  [/^961$/, { en: 'Trust fund', cs: 'Svěřenský fond', uk: 'Трастовий фонд', ru: 'Трастовый фонд' }],
  [/^\d+$/, { en: 'Other organisation', cs: 'Jiná organizace', uk: 'Інша організація', ru: 'Другая организация' }],
];

export const legalFormName = (legalForm: string | null, language: UiLanguage) =>
  FORMS.find(([codes]) => codes.test(legalForm ?? ''))?.[1][language] ?? null;
