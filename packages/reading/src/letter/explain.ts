import { fill, formatMoney, type Translated, type UiLanguage } from '@haler/core';
import type { LetterKind, Topic } from './kinds';
import type { LetterReading } from './read-letter';
import type { Purpose } from './terms';

const SUMMARIES: Record<LetterKind, Translated> = {
  'fix-defects': {
    en: 'The office found a defect in something that you filed.',
    cs: 'Úřad našel vadu ve vašem podání.',
    uk: 'Установа знайшла недолік у поданому вами документі.',
    ru: 'Ведомство нашло недостаток в поданном вами документе.',
  },
  assessment: {
    en: 'The office has assessed a tax, premium or penalty (platební výměr).',
    cs: 'Úřad vyměřil daň, pojistné nebo sankci.',
    uk: 'Установа нарахувала податок, внесок або штраф (platební výměr).',
    ru: 'Ведомство начислило налог, взнос или штраф (platební výměr).',
  },
  arrears: {
    en: 'The sender says that you have an unpaid debt.',
    cs: 'Odesílatel u vás eviduje nedoplatek.',
    uk: 'Відправник повідомляє про вашу заборгованість.',
    ru: 'Отправитель сообщает о вашей задолженности.',
  },
  'control-statement': {
    en: 'The tax office is missing your VAT control statement (kontrolní hlášení), or doubts its figures.',
    cs: 'Finančnímu úřadu chybí vaše kontrolní hlášení, nebo pochybuje o jeho údajích.',
    uk: 'Податкова не отримала ваш контрольний звіт з ПДВ (kontrolní hlášení) або сумнівається в його даних.',
    ru: 'Налоговая не получила ваш контрольный отчёт по НДС (kontrolní hlášení) или сомневается в его данных.',
  },
  request: {
    en: 'The sender asks you to provide or do something.',
    cs: 'Odesílatel vás vyzývá, abyste něco doložili nebo učinili.',
    uk: 'Відправник просить вас щось надати або зробити.',
    ru: 'Отправитель просит вас что-то предоставить или сделать.',
  },
  'court-payment-order': {
    en: 'A court has ordered you to pay a claim, without a hearing (platební rozkaz).',
    cs: 'Soud vám bez jednání uložil zaplatit žalovanou částku.',
    uk: 'Суд без засідання зобов’язав вас сплатити вимогу (platební rozkaz).',
    ru: 'Суд без заседания обязал вас оплатить требование (platební rozkaz).',
  },
  enforcement: {
    en: 'A debt is being collected by enforcement (exekuce).',
    cs: 'Dluh je vymáhán v exekuci.',
    uk: 'Борг стягують примусово (exekuce).',
    ru: 'Долг взыскивают принудительно (exekuce).',
  },
  'traffic-fine': {
    en: 'A traffic offence was recorded with your vehicle.',
    cs: 'S vaším vozidlem byl zaznamenán dopravní přestupek.',
    uk: 'За участю вашого авто зафіксовано порушення правил руху.',
    ru: 'С участием вашего автомобиля зафиксировано нарушение правил движения.',
  },
  'penalty-order': {
    en: 'The office has imposed a penalty without a hearing (příkaz).',
    cs: 'Úřad vám příkazem uložil sankci.',
    uk: 'Установа наклала стягнення без розгляду (příkaz).',
    ru: 'Ведомство наложило взыскание без рассмотрения (příkaz).',
  },
  decision: {
    en: 'The sender has made a decision in your case.',
    cs: 'Odesílatel rozhodl ve vaší věci.',
    uk: 'Відправник ухвалив рішення у вашій справі.',
    ru: 'Отправитель вынес решение по вашему делу.',
  },
  audit: {
    en: 'The office is inspecting your business.',
    cs: 'Úřad u vás provádí kontrolu.',
    uk: 'Установа перевіряє ваш бізнес.',
    ru: 'Ведомство проверяет ваш бизнес.',
  },
  'creditor-demand': {
    en: 'A creditor demands payment for the last time before suing.',
    cs: 'Věřitel vás naposledy před žalobou vyzývá k úhradě.',
    uk: 'Кредитор востаннє перед позовом вимагає оплати.',
    ru: 'Кредитор в последний раз перед иском требует оплаты.',
  },
  information: {
    en: 'The letter looks like a notice or a confirmation.',
    cs: 'Dopis vypadá jako oznámení nebo potvrzení.',
    uk: 'Лист схожий на повідомлення або підтвердження.',
    ru: 'Письмо похоже на уведомление или подтверждение.',
  },
  unknown: {
    en: 'We could not tell what kind of letter this is.',
    cs: 'Druh dopisu se nepodařilo určit.',
    uk: 'Не вдалося визначити, що це за лист.',
    ru: 'Не удалось определить, что это за письмо.',
  },
};

const TOPICS: Record<Topic, Translated> = {
  vat: { en: 'VAT', cs: 'DPH', uk: 'ПДВ', ru: 'НДС' },
  incomeTax: {
    en: 'income tax',
    cs: 'daň z příjmů',
    uk: 'податок на доходи',
    ru: 'подоходный налог',
  },
  social: {
    en: 'social security',
    cs: 'sociální zabezpečení',
    uk: 'соціальне страхування',
    ru: 'социальное страхование',
  },
  health: {
    en: 'health insurance',
    cs: 'zdravotní pojištění',
    uk: 'медичне страхування',
    ru: 'медицинское страхование',
  },
  trade: {
    en: 'your trade licence',
    cs: 'živnostenské oprávnění',
    uk: 'дозвіл на підприємництво',
    ru: 'разрешение на предпринимательство',
  },
  employment: {
    en: 'employment',
    cs: 'zaměstnávání',
    uk: 'працевлаштування',
    ru: 'трудоустройство',
  },
  statistics: { en: 'statistics', cs: 'statistika', uk: 'статистика', ru: 'статистика' },
  localFee: { en: 'a local fee', cs: 'místní poplatek', uk: 'місцевий збір', ru: 'местный сбор' },
  vehicle: {
    en: 'a vehicle',
    cs: 'vozidlo',
    uk: 'транспортний засіб',
    ru: 'транспортное средство',
  },
  building: { en: 'a building', cs: 'stavba', uk: 'будівля', ru: 'строение' },
};

const ABOUT: Translated = {
  en: 'It concerns {topic}.',
  cs: 'Téma: {topic}.',
  uk: 'Тема: {topic}.',
  ru: 'Тема: {topic}.',
};
const AMOUNT: Translated = {
  en: 'The amount is {amount}.',
  cs: 'Částka činí {amount}.',
  uk: 'Сума: {amount}.',
  ru: 'Сумма: {amount}.',
};

const ACTIONS = {
  pay: {
    en: 'Pay to the account in the letter, with its variable symbol. If it gives no date, pay now.',
    cs: 'Zaplaťte na účet z dopisu s uvedeným variabilním symbolem. Není-li uvedena lhůta, zaplaťte hned.',
    uk: 'Сплатіть на рахунок із листа з указаним варіабельним символом. Якщо строку немає, сплатіть зараз.',
    ru: 'Оплатите на счёт из письма с указанным вариабельным символом. Если срока нет, оплатите сейчас.',
  },
  object: {
    en: 'If you disagree, object or appeal in time.',
    cs: 'Pokud nesouhlasíte, podejte včas opravný prostředek.',
    uk: 'Якщо не згодні, вчасно подайте заперечення або апеляцію.',
    ru: 'Если не согласны, вовремя подайте возражение или апелляцию.',
  },
  appealKeepsDebt: {
    en: 'An appeal does not usually postpone payment.',
    cs: 'Odvolání obvykle neodkládá splatnost.',
    uk: 'Апеляція зазвичай не відкладає оплату.',
    ru: 'Апелляция обычно не откладывает оплату.',
  },
  nameDriver: {
    en: 'Instead of paying, you may name the driver.',
    cs: 'Místo zaplacení můžete sdělit, kdo řídil.',
    uk: 'Замість оплати можна повідомити, хто був за кермом.',
    ru: 'Вместо оплаты можно сообщить, кто был за рулём.',
  },
  appear: {
    en: 'Be there on the day given, or excuse yourself beforehand.',
    cs: 'V určený den se dostavte, nebo se předem omluvte.',
    uk: 'З’явіться у вказаний день або заздалегідь повідомте, що не можете.',
    ru: 'Явитесь в указанный день или заранее сообщите, что не можете.',
  },
  act: {
    en: 'Send or do what the letter asks for, in time.',
    cs: 'Včas zašlete nebo učiňte, co dopis požaduje.',
    uk: 'Вчасно надішліть або зробіть те, що вимагає лист.',
    ru: 'Вовремя отправьте или сделайте то, что требует письмо.',
  },
  fix: {
    en: 'Correct the filing and send it again, or it will not count.',
    cs: 'Podání opravte a pošlete znovu, jinak se k němu nepřihlédne.',
    uk: 'Виправте документ і надішліть знову, інакше його не врахують.',
    ru: 'Исправьте документ и отправьте снова, иначе его не учтут.',
  },
  form: {
    en: 'File the official form; a letter does not count.',
    cs: 'Podejte úřední formulář; dopis nestačí.',
    uk: 'Подайте офіційну форму; листа недостатньо.',
    ru: 'Подайте официальную форму; письма недостаточно.',
  },
  controlStatement: {
    en: 'File the control statement with this reference number, even if only to confirm it. The period cannot be extended, and the fines are high.',
    cs: 'Podejte kontrolní hlášení s tímto číslem jednacím, i kdybyste údaje jen potvrzovali. Lhůtu nelze prodloužit a pokuty jsou vysoké.',
    uk: 'Подайте контрольний звіт із цим номером, навіть якщо лише підтверджуєте дані. Строк не подовжують, а штрафи високі.',
    ru: 'Подайте контрольный отчёт с этим номером, даже если лишь подтверждаете данные. Срок не продлевают, а штрафы высокие.',
  },
  adviser: {
    en: 'Ask a lawyer or a tax adviser.',
    cs: 'Poraďte se s advokátem nebo daňovým poradcem.',
    uk: 'Зверніться до адвоката або податкового консультанта.',
    ru: 'Обратитесь к адвокату или налоговому консультанту.',
  },
  nothing: {
    en: 'We found nothing that you must do.',
    cs: 'Nenašli jsme nic, co byste museli udělat.',
    uk: 'Ми не знайшли нічого, що ви мусите зробити.',
    ru: 'Мы не нашли ничего, что вы должны сделать.',
  },
  read: {
    en: 'Read the letter yourself, and look for a deadline.',
    cs: 'Přečtěte si dopis a zkontrolujte, zda neobsahuje lhůtu.',
    uk: 'Прочитайте лист самі й перевірте, чи немає в ньому строку.',
    ru: 'Прочитайте письмо сами и проверьте, нет ли в нём срока.',
  },
} satisfies Record<string, Translated>;

function actionsOf(letter: LetterReading): (keyof typeof ACTIONS)[] {
  const { kind } = letter;
  const has = (...purposes: Purpose[]) =>
    letter.terms.some(term => purposes.includes(term.purpose));
  if (kind === 'control-statement') return ['controlStatement'];
  const pays = letter.amount !== null || kind === 'arrears' || has('pay', 'payOrObject');
  const isCourt = /soud|exekut|polici/i.test(letter.sender ?? '');
  const chosen = [
    kind === 'fix-defects' && 'fix',
    kind !== 'fix-defects' &&
      !letter.needsForm &&
      !pays &&
      (has('act') || kind === 'request') &&
      !has('appear') &&
      'act',
    letter.needsForm && 'form',
    pays && 'pay',
    kind === 'traffic-fine' && 'nameDriver',
    has('appear') && 'appear',
    has('object', 'payOrObject') && 'object',
    kind === 'assessment' && pays && has('object') && 'appealKeepsDebt',
    (isCourt || ['court-payment-order', 'enforcement', 'audit'].includes(kind)) && 'adviser',
  ] as const;
  const actions = chosen.filter(action => action !== false);
  return actions.length > 0 ? actions : [letter.mayHideDeadline ? 'read' : 'nothing'];
}

/** What the letter is and what to do, in the user's language. */
export function explainLetter(letter: LetterReading, language: UiLanguage) {
  const summary = [
    SUMMARIES[letter.kind][language],
    letter.topic &&
      letter.kind !== 'control-statement' &&
      fill(ABOUT[language], { topic: TOPICS[letter.topic][language] }),
    letter.amount !== null &&
      fill(AMOUNT[language], {
        amount: formatMoney(letter.amount, 'CZK', language, { short: true }),
      }),
  ];
  return {
    summary: summary.filter(Boolean).join(' '),
    action: actionsOf(letter)
      .map(action => ACTIONS[action][language])
      .join(' '),
  };
}
