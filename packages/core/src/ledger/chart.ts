import type { Translated } from '../languages';

const named = (cs: string, en: string, uk: string, ru: string): Translated => ({ cs, en, uk, ru });

/** The customary accounts within the groups of Decree 500/2002, annex 4. */
// prettier-ignore
export const STANDARD_CHART: Record<string, Translated> = {
  '022': named('Hmotné movité věci', 'Equipment and vehicles', 'Основні засоби', 'Основные средства'),
  '082': named('Oprávky k hmotným movitým věcem', 'Accumulated depreciation', 'Знос основних засобів', 'Износ основных средств'),
  '132': named('Zboží na skladě', 'Goods in stock', 'Товари на складі', 'Товары на складе'),
  '211': named('Pokladna', 'Cash', 'Каса', 'Касса'),
  '221': named('Bankovní účty', 'Bank accounts', 'Банківські рахунки', 'Банковские счета'),
  '231': named('Krátkodobé úvěry', 'Short-term loans', 'Короткострокові кредити', 'Краткосрочные кредиты'),
  '261': named('Peníze na cestě', 'Money in transit', 'Гроші в дорозі', 'Деньги в пути'),
  '311': named('Odběratelé', 'Trade receivables', 'Борги покупців', 'Долги покупателей'),
  '314': named('Poskytnuté zálohy', 'Advances paid', 'Видані аванси', 'Выданные авансы'),
  '321': named('Dodavatelé', 'Trade payables', 'Борги постачальникам', 'Долги поставщикам'),
  '324': named('Přijaté zálohy', 'Advances received', 'Отримані аванси', 'Полученные авансы'),
  '331': named('Zaměstnanci', 'Wages payable', 'Розрахунки з працівниками', 'Расчёты с работниками'),
  '336': named('Sociální a zdravotní pojištění', 'Social and health insurance', 'Соціальне й медичне страхування', 'Социальное и медицинское страхование'),
  '341': named('Daň z příjmů', 'Income tax payable', 'Розрахунки з податку на прибуток', 'Расчёты по налогу на прибыль'),
  '342': named('Ostatní přímé daně', 'Wage tax', 'Податок із зарплат', 'Налог с зарплат'),
  '3431': named('DPH na vstupu', 'Input VAT', 'Вхідний ПДВ', 'Входящий НДС'),
  '3432': named('DPH na výstupu', 'Output VAT', 'Вихідний ПДВ', 'Исходящий НДС'),
  '3439': named('Zúčtování DPH', 'VAT settlement', 'Розрахунки з ПДВ', 'Расчёты по НДС'),
  '355': named('Pohledávky za společníky', 'Owed by owners', 'Борги власників', 'Долги владельцев'),
  '365': named('Dluhy ke společníkům', 'Owed to owners', 'Борги власникам', 'Долги владельцам'),
  '381': named('Náklady příštích období', 'Prepaid expenses', 'Витрати майбутніх періодів', 'Расходы будущих периодов'),
  '389': named('Dohadné účty pasivní', 'Estimated payables', 'Оціночні зобов’язання', 'Оценочные обязательства'),
  '395': named('Vnitřní zúčtování', 'Internal clearing', 'Внутрішні розрахунки', 'Внутренние расчёты'),
  '411': named('Základní kapitál', 'Registered capital', 'Статутний капітал', 'Уставный капитал'),
  '428': named('Nerozdělený zisk minulých let', 'Retained earnings', 'Нерозподілений прибуток', 'Нераспределённая прибыль'),
  '429': named('Neuhrazená ztráta minulých let', 'Accumulated losses', 'Непокритий збиток', 'Непокрытый убыток'),
  '431': named('Výsledek hospodaření ve schvalovacím řízení', 'Earlier years’ result, to approve', 'Результат минулих років до затвердження', 'Результат прошлых лет к утверждению'),
  '461': named('Dlouhodobé úvěry', 'Long-term loans', 'Довгострокові кредити', 'Долгосрочные кредиты'),
  '501': named('Spotřeba materiálu', 'Materials and fuel', 'Матеріали й пальне', 'Материалы и топливо'),
  '504': named('Prodané zboží', 'Cost of goods sold', 'Собівартість товарів', 'Себестоимость товаров'),
  '512': named('Cestovné', 'Travel', 'Відрядження', 'Командировки'),
  '513': named('Náklady na reprezentaci', 'Hospitality', 'Представницькі витрати', 'Представительские расходы'),
  '518': named('Ostatní služby', 'Services', 'Послуги', 'Услуги'),
  '521': named('Mzdové náklady', 'Wages', 'Зарплати', 'Зарплаты'),
  '524': named('Zákonné pojištění', 'Employer’s insurance', 'Внески роботодавця', 'Взносы работодателя'),
  '546': named('Odpis pohledávky', 'Receivables written off', 'Списані борги', 'Списанные долги'),
  '548': named('Ostatní provozní náklady', 'Other operating costs', 'Інші операційні витрати', 'Прочие операционные расходы'),
  '549': named('Manka a škody', 'Shortages and damage', 'Нестачі та збитки', 'Недостачи и ущерб'),
  '551': named('Odpisy', 'Depreciation', 'Амортизація', 'Амортизация'),
  '563': named('Kurzové ztráty', 'Exchange losses', 'Курсові втрати', 'Курсовые убытки'),
  '568': named('Ostatní finanční náklady', 'Fees and other financial costs', 'Збори та інші фінансові витрати', 'Сборы и прочие финансовые расходы'),
  '591': named('Daň z příjmů splatná', 'Income tax', 'Податок на прибуток', 'Налог на прибыль'),
  '602': named('Tržby z prodeje služeb', 'Sales of services', 'Продаж послуг', 'Продажа услуг'),
  '604': named('Tržby za zboží', 'Sales of goods', 'Продаж товарів', 'Продажа товаров'),
  '648': named('Ostatní provozní výnosy', 'Other operating income', 'Інші операційні доходи', 'Прочие операционные доходы'),
  '662': named('Úroky', 'Interest received', 'Отримані відсотки', 'Полученные проценты'),
  '663': named('Kurzové zisky', 'Exchange gains', 'Курсові прибутки', 'Курсовые доходы'),
  '701': named('Počáteční účet rozvažný', 'Opening balances', 'Початкові залишки', 'Начальные остатки'),
};

export const OPENING_ACCOUNT = '701';
export const EARLIER_RESULT = '431';

export const isResultAccount = (code: string) => /^[56]/.test(code);
