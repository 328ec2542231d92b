import type { Translated } from '@haler/core';
import type { TreatmentReason } from '@haler/core/documents';

export const TREATMENT_REASON_TEXTS: Record<TreatmentReason, Translated> = {
  notRegistered: {
    en: 'No VAT is added, because you are not registered for it.',
    cs: 'DPH se neúčtuje, protože nejste plátce.',
    uk: 'ПДВ не нараховується, бо ви не є його платником.',
    ru: 'НДС не начисляется, потому что вы не являетесь его плательщиком.',
  },
  identifiedAtHome: {
    en: 'No VAT is added: your VAT registration covers only services to EU businesses.',
    cs: 'DPH se neúčtuje: jako identifikovaná osoba ji řešíte jen u služeb firmám z EU.',
    uk: 'ПДВ не нараховується: ваша реєстрація стосується лише послуг компаніям з ЄС.',
    ru: 'НДС не начисляется: ваша регистрация касается только услуг компаниям из ЕС.',
  },
  czechCustomer: {
    en: 'Czech VAT applies, because you are a VAT payer selling in Czechia.',
    cs: 'Účtuje se česká DPH, protože jste plátce a prodáváte v tuzemsku.',
    uk: 'Діє чеський ПДВ, бо ви платник ПДВ і продаєте в Чехії.',
    ru: 'Действует чешский НДС, потому что вы плательщик НДС и продаёте в Чехии.',
  },
  euBusiness: {
    en: 'No VAT is added: a business in another EU country pays the VAT on a service at home.',
    cs: 'DPH se neúčtuje: firma z jiného státu EU odvede daň ze služby sama.',
    uk: 'ПДВ не нараховується: компанія з іншої країни ЄС сама сплачує ПДВ за послугу у своїй країні.',
    ru: 'НДС не начисляется: компания из другой страны ЕС сама платит НДС за услугу в своей стране.',
  },
  euConsumer: {
    en: 'Czech VAT applies, because this EU customer has no VAT number of their own country.',
    cs: 'Účtuje se česká DPH, protože odběratel z EU nemá DIČ svého státu.',
    uk: 'Діє чеський ПДВ, бо цей клієнт з ЄС не має номера ПДВ своєї країни.',
    ru: 'Действует чешский НДС, потому что у этого клиента из ЕС нет номера НДС своей страны.',
  },
  foreignConsumer: {
    en: 'Czech VAT applies, because this foreign customer is a private person.',
    cs: 'Účtuje se česká DPH, protože zahraniční odběratel není podnikatel.',
    uk: 'Діє чеський ПДВ, бо цей іноземний клієнт — приватна особа.',
    ru: 'Действует чешский НДС, потому что этот иностранный клиент — частное лицо.',
  },
  outsideEu: {
    en: 'No VAT is added: a service to a business outside the EU is not taxed in Czechia.',
    cs: 'DPH se neúčtuje: služba firmě mimo EU není předmětem české daně.',
    uk: 'ПДВ не нараховується: послуга компанії поза ЄС не оподатковується в Чехії.',
    ru: 'НДС не начисляется: услуга компании вне ЕС не облагается налогом в Чехии.',
  },
  chosen: {
    en: 'You chose how VAT is treated here.',
    cs: 'Režim DPH jste zde zvolili sami.',
    uk: 'Режим ПДВ тут вибрали ви.',
    ru: 'Режим НДС здесь выбрали вы.',
  },
  asOriginal: {
    en: 'VAT is treated as on the original document.',
    cs: 'Režim DPH je stejný jako na původním dokladu.',
    uk: 'Режим ПДВ такий самий, як у початковому документі.',
    ru: 'Режим НДС такой же, как в исходном документе.',
  },
};
