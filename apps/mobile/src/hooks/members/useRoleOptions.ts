import { useTranslation } from 'react-i18next';

const ORDER = ['member', 'accountant', 'owner'] as const;

export function useRoleOptions() {
  const { t } = useTranslation(['members', 'common']);
  return ORDER.map(value => ({
    value,
    label: t(`common:roles.${value}`),
    hint: t(`roleHints.${value}`),
  }));
}
