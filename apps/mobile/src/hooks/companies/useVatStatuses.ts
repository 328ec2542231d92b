import { VAT_STATUSES, VAT_STATUS_NAMES } from '@haler/core/companies';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '..';

/** The VAT statuses to choose from, each with its sentence. */
export function useVatStatuses() {
  const { t } = useTranslation('companies');
  const language = useLanguage();
  return VAT_STATUSES.map(value => ({
    value,
    label: VAT_STATUS_NAMES[value][language],
    hint: t(`vat.${value}`),
  }));
}
