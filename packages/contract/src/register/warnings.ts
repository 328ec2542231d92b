import { formatDay, type Day, type Translated, type UiLanguage } from '@haler/core';

/** The gravest first. */
export const WARNING_CODES = [
  'ended',
  'notInRegister',
  'vatNumberInvalid',
  'unreliablePayer',
  'inLiquidation',
  'insolvencyRecord',
  'accountNotPublished',
  'ownAccountNotPublished',
  'icoCheckDigit',
] as const;
export type WarningCode = (typeof WARNING_CODES)[number];

type Wording = Translated<[title: string, advice: string]>;

// prettier-ignore
const WORDING: Record<WarningCode, Wording> = {
  ended: {
    en: ['This business has ended', 'It no longer exists, so it cannot be invoiced or paid. Ask who took over.'],
    cs: ['Subjekt zanikl', 'Už neexistuje, nelze mu tedy fakturovat ani platit. Zjistěte, kdo je nástupcem.'],
    uk: ['Бізнес припинено', 'Його більше не існує, тож ні виставити рахунок, ні заплатити не можна. З’ясуйте, хто правонаступник.'],
    ru: ['Бизнес прекращён', 'Его больше не существует, поэтому нельзя ни выставить счёт, ни заплатить. Узнайте, кто правопреемник.'],
  },
  notInRegister: {
    en: ['Not in the business register', 'The company ID (IČO) is wrong, or the business no longer exists. Check the number.'],
    cs: ['Není v rejstříku', 'IČO je chybné, nebo subjekt už neexistuje. Zkontrolujte číslo.'],
    uk: ['Немає в реєстрі', 'IČO помилкове, або бізнесу вже не існує. Перевірте номер.'],
    ru: ['Нет в реестре', 'IČO ошибочно, или бизнеса уже не существует. Проверьте номер.'],
  },
  vatNumberInvalid: {
    en: ['VAT number is not valid', 'It is not registered for VAT, so reverse charge cannot be used. Ask for the right number.'],
    cs: ['DIČ není platné', 'Není registrováno k DPH, nelze tedy přenést daňovou povinnost. Vyžádejte si správné číslo.'],
    uk: ['Номер ПДВ нечинний', 'Він не зареєстрований для ПДВ, тож зворотне нарахування неможливе. Попросіть правильний номер.'],
    ru: ['Номер НДС недействителен', 'Он не зарегистрирован по НДС, поэтому обратное начисление невозможно. Запросите верный номер.'],
  },
  unreliablePayer: {
    en: ['Unreliable VAT payer', 'The tax office lists them for breaking VAT rules. A VAT payer who buys from them can be made to pay their VAT.'],
    cs: ['Nespolehlivý plátce DPH', 'Finanční úřad jej eviduje pro porušování povinností. Plátce, který od něj nakoupí, ručí za jeho DPH.'],
    uk: ['Ненадійний платник ПДВ', 'Податкова внесла його до списку за порушення. Платник ПДВ, який у нього купує, відповідає за його ПДВ.'],
    ru: ['Ненадёжный плательщик НДС', 'Налоговая внесла его в список за нарушения. Плательщик НДС, который у него покупает, отвечает за его НДС.'],
  },
  inLiquidation: {
    en: ['In liquidation', 'The business is being wound up. Agree the deal with its liquidator, or ask to be paid first.'],
    cs: ['V likvidaci', 'Subjekt ukončuje činnost. Domluvte se s likvidátorem, nebo chtějte platbu předem.'],
    uk: ['У стані ліквідації', 'Бізнес закривається. Домовтеся з ліквідатором або попросіть передоплату.'],
    ru: ['В процессе ликвидации', 'Бизнес закрывается. Договоритесь с ликвидатором или попросите предоплату.'],
  },
  insolvencyRecord: {
    en: ['Has an insolvency record', 'The case may be open or long closed. Look it up at isir.justice.cz before you give credit.'],
    cs: ['Má záznam v insolvenčním rejstříku', 'Řízení může běžet, nebo být dávno skončené. Ověřte to na isir.justice.cz.'],
    uk: ['Є запис про неплатоспроможність', 'Справа може тривати або бути давно закритою. Перевірте на isir.justice.cz.'],
    ru: ['Есть запись о неплатёжеспособности', 'Дело может идти или быть давно закрыто. Проверьте на isir.justice.cz.'],
  },
  accountNotPublished: {
    en: ['Bank account is not published', 'The VAT register does not list this account. Paying to it can make you liable for the supplier’s VAT.'],
    cs: ['Účet není zveřejněný', 'Registr DPH tento účet neuvádí. Platbou na něj můžete ručit za DPH dodavatele.'],
    uk: ['Рахунок не оприлюднено', 'Цього рахунку немає в реєстрі ПДВ. Заплативши на нього, ви можете відповідати за ПДВ постачальника.'],
    ru: ['Счёт не опубликован', 'Этого счёта нет в реестре НДС. Заплатив на него, вы можете отвечать за НДС поставщика.'],
  },
  ownAccountNotPublished: {
    en: ['Your bank account is not published', 'Customers who pay to it can be liable for your VAT, so some will refuse. Ask your tax office to publish it.'],
    cs: ['Váš účet není zveřejněný', 'Odběratelé by platbou na něj ručili za vaši DPH, a tak ji mohou odmítnout. Požádejte finanční úřad o zveřejnění.'],
    uk: ['Ваш рахунок не оприлюднено', 'Клієнти, що платять на нього, можуть відповідати за ваш ПДВ, тож дехто відмовиться. Попросіть податкову оприлюднити його.'],
    ru: ['Ваш счёт не опубликован', 'Клиенты, платящие на него, могут отвечать за ваш НДС, и некоторые откажутся. Попросите налоговую опубликовать его.'],
  },
  icoCheckDigit: {
    en: ['The company ID (IČO) looks mistyped', 'Its last digit does not fit the others. Check the number.'],
    cs: ['V IČO je nejspíš překlep', 'Poslední číslice neodpovídá ostatním. Zkontrolujte číslo.'],
    uk: ['Схоже, в IČO помилка', 'Остання цифра не відповідає іншим. Перевірте номер.'],
    ru: ['Похоже, в IČO опечатка', 'Последняя цифра не соответствует остальным. Проверьте номер.'],
  },
};

const SINCE: Translated = { en: 'since', cs: 'od', uk: 'з', ru: 'с' };

/** A warning in plain words, the same on screens, in to-dos and in the bot. */
export function warningText(
  warning: { code: WarningCode; since?: Day | null },
  language: UiLanguage,
) {
  const [title, advice] = WORDING[warning.code][language];
  return {
    title: warning.since
      ? `${title} (${SINCE[language]} ${formatDay(warning.since, language)})`
      : title,
    advice,
  };
}
