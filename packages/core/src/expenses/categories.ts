import type { Translated } from '../languages';

export const EXPENSE_CATEGORIES = [
  'goods',
  'equipment',
  'office',
  'software',
  'phone',
  'rent',
  'car',
  'travel',
  'meals',
  'marketing',
  'services',
  'fees',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

// prettier-ignore
export const EXPENSE_CATEGORY_NAMES: Record<ExpenseCategory, Translated> = {
  goods: { en: 'Goods and materials', cs: 'Zboží a materiál', uk: 'Товари й матеріали', ru: 'Товары и материалы' },
  equipment: { en: 'Equipment', cs: 'Vybavení', uk: 'Обладнання', ru: 'Оборудование' },
  office: { en: 'Office supplies', cs: 'Kancelářské potřeby', uk: 'Канцелярія', ru: 'Канцелярия' },
  software: { en: 'Software', cs: 'Software', uk: 'Програми', ru: 'Программы' },
  phone: { en: 'Phone and internet', cs: 'Telefon a internet', uk: 'Телефон та інтернет', ru: 'Телефон и интернет' },
  rent: { en: 'Rent and energy', cs: 'Nájem a energie', uk: 'Оренда та енергія', ru: 'Аренда и энергия' },
  car: { en: 'Car and fuel', cs: 'Auto a palivo', uk: 'Авто й пальне', ru: 'Авто и топливо' },
  travel: { en: 'Travel', cs: 'Cestování', uk: 'Поїздки', ru: 'Поездки' },
  meals: { en: 'Food and drink', cs: 'Občerstvení', uk: 'Їжа та напої', ru: 'Еда и напитки' },
  marketing: { en: 'Marketing', cs: 'Marketing', uk: 'Маркетинг', ru: 'Маркетинг' },
  services: { en: 'Services', cs: 'Služby', uk: 'Послуги', ru: 'Услуги' },
  fees: { en: 'Fees and insurance', cs: 'Poplatky a pojištění', uk: 'Збори та страхування', ru: 'Сборы и страхование' },
  other: { en: 'Other', cs: 'Ostatní', uk: 'Інше', ru: 'Прочее' },
};
