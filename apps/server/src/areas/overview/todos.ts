import type { Todo } from '@haler/contract/todos';
import { fill, formatDay, type Translated } from '@haler/core';
import type { Scope } from '../../platform';
import { getCompany } from '../companies';
import { getMeters } from './meters';

// prettier-ignore
const TEXTS = {
  register: {
    en: ['Register for VAT', 'Your turnover passed CZK 2,000,000 on {exceededOn}. Apply to the tax office; you are a VAT payer from {payerFrom}.'],
    cs: ['Registrujte se k DPH', 'Váš obrat překročil 2 000 000 Kč dne {exceededOn}. Podejte přihlášku; plátcem jste od {payerFrom}.'],
    uk: ['Зареєструйтеся платником ПДВ', 'Ваш оборот перевищив 2 000 000 CZK {exceededOn}. Подайте заяву до податкової; ви платник ПДВ з {payerFrom}.'],
    ru: ['Зарегистрируйтесь плательщиком НДС', 'Ваш оборот превысил 2 000 000 CZK {exceededOn}. Подайте заявление в налоговую; вы плательщик НДС с {payerFrom}.'],
  },
} satisfies Record<string, Translated<[title: string, reason: string]>>;

export async function limitTodos(scope: Scope): Promise<Todo[]> {
  const duty = (await getMeters(scope, await getCompany(scope))).vatTurnover?.mustRegister;
  if (!duty) return [];
  const { language } = scope.actor;
  const [title, reason] = TEXTS.register[language];
  const days = {
    exceededOn: formatDay(duty.exceededOn, language),
    payerFrom: formatDay(duty.payerFrom, language),
  };
  return [
    {
      id: `vatRegistration:${duty.exceededOn}`,
      icon: 'tax',
      urgency: 'high',
      title,
      reason: fill(reason, days),
      dueDate: duty.applyBy,
      link: '/settings/company',
    },
  ];
}
