import { DOCUMENT_LANGUAGES } from '@haler/core';
import { VAT_STATUSES, VAT_STATUS_NAMES, type TaxRegime } from '@haler/core/companies';
import { isNaturalPerson } from '@haler/core/register';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '..';

function regimesOf(legalForm: string | null, vatPayer: boolean): TaxRegime[] {
  // Income Tax Act §2a: the flat-rate tax is closed to VAT payers.
  const personal: TaxRegime[] = vatPayer ? ['standard'] : ['standard', 'flat'];
  if (!legalForm) return [...personal, 'company'];
  return isNaturalPerson(legalForm) ? personal : ['company'];
}

/** The choices that set-up and settings share, each with its sentence. */
export function useCompanyOptions() {
  const { t } = useTranslation(['companies', 'register']);
  const language = useLanguage();
  return {
    vatStatuses: VAT_STATUSES.map(value => ({
      value,
      label: VAT_STATUS_NAMES[value][language],
      hint: t(`vat.${value}`),
    })),
    priceModes: [
      { value: true, label: t('vat.included'), hint: t('vat.includedHint') },
      { value: false, label: t('vat.added'), hint: t('vat.addedHint') },
    ],
    languages: DOCUMENT_LANGUAGES.map(value => ({
      value,
      label: t(`register:languages.${value}`),
    })),
    /** Those open to this business, and `kept` whatever it is. */
    regimes: (legalForm: string | null, vatPayer: boolean, ...kept: TaxRegime[]) =>
      [...new Set([...regimesOf(legalForm, vatPayer), ...kept])].map(value => ({
        value,
        label: t(`regime.${value}`),
        hint: t(`regime.${value}Hint`),
      })),
  };
}
