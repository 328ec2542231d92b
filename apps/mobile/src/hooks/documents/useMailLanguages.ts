import { LOCALES } from '@haler/core';
import { useTranslation } from 'react-i18next';

export function useMailLanguages() {
  const { t } = useTranslation('register');
  return LOCALES.map(value => ({ value, label: t(`languages.${value}`) }));
}
