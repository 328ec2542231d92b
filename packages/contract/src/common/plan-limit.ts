import { fill, type PlanLimit, type Translated, type UiLanguage } from '@haler/core';

const LIMITS: Record<PlanLimit, Translated> = {
  invoicesPerMonth: {
    en: 'Your plan includes {max} invoices a month. Upgrade to issue more; your draft is kept.',
    cs: 'Váš tarif zahrnuje {max} faktur měsíčně. Pro další přejděte na vyšší tarif; koncept zůstává uložen.',
    uk: 'Ваш тариф включає {max} рахунків на місяць. Перейдіть на вищий, щоб виставити більше; чернетку збережено.',
    ru: 'Ваш тариф включает {max} счетов в месяц. Перейдите на более высокий, чтобы выставить больше; черновик сохранён.',
  },
  recurringRules: {
    en: 'Your plan includes {max} active recurring invoices. Pause one, or upgrade.',
    cs: 'Váš tarif zahrnuje {max} aktivních pravidelných faktur. Některou pozastavte, nebo přejděte na vyšší tarif.',
    uk: 'Ваш тариф включає {max} активних регулярних рахунків. Призупиніть один або перейдіть на вищий тариф.',
    ru: 'Ваш тариф включает {max} активных регулярных счетов. Приостановите один или перейдите на более высокий тариф.',
  },
  readingsPerMonth: {
    en: 'Your plan reads {max} receipts a month. Enter this one by hand, or upgrade.',
    cs: 'Váš tarif přečte {max} dokladů měsíčně. Zadejte tento ručně, nebo přejděte na vyšší tarif.',
    uk: 'Ваш тариф розпізнає {max} чеків на місяць. Введіть цей вручну або перейдіть на вищий тариф.',
    ru: 'Ваш тариф распознаёт {max} чеков в месяц. Введите этот вручную или перейдите на более высокий тариф.',
  },
  members: {
    en: 'Your plan’s limit of users is {max}. Team has up to 5.',
    cs: 'Limit uživatelů ve vašem tarifu je {max}. Tarif Team jich má až 5.',
    uk: 'Ліміт користувачів у вашому тарифі: {max}. У Team їх до 5.',
    ru: 'Лимит пользователей в вашем тарифе: {max}. В Team их до 5.',
  },
  companies: {
    en: 'Your plan’s limit of companies is {max}. Team has up to 3.',
    cs: 'Limit firem ve vašem tarifu je {max}. Tarif Team má až 3.',
    uk: 'Ліміт компаній у вашому тарифі: {max}. У Team їх до 3.',
    ru: 'Лимит компаний в вашем тарифе: {max}. В Team их до 3.',
  },
};

const FEATURE: Translated = {
  en: 'This is part of the {plan} plan. Upgrade to use it.',
  cs: 'Tato funkce je součástí tarifu {plan}. Chcete-li ji používat, přejděte na něj.',
  uk: 'Ця функція входить до тарифу {plan}. Перейдіть на нього, щоб користуватися нею.',
  ru: 'Эта функция входит в тариф {plan}. Перейдите на него, чтобы пользоваться ею.',
};

/** The values are `{limit, max}` for a used-up limit, or `{feature, plan}` for a missing feature. */
export const planLimitText =
  (language: UiLanguage) => (values: Record<string, string | number>) => {
    const limit = Object.entries(LIMITS).find(([name]) => name === values.limit)?.[1];
    return limit
      ? fill(limit[language], values)
      : fill(FEATURE[language], { plan: values.plan === 'team' ? 'Team' : 'Pro' });
  };
