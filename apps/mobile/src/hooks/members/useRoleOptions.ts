import { planAllowsAnother } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../common/useSession';

const ORDER = ['member', 'accountant', 'owner'] as const;

export function useRoleOptions() {
  const { t } = useTranslation(['members', 'common']);
  const hasSeats = planAllowsAnother(useCompany().plan, 'members', 1);
  return ORDER.map(value => ({
    value,
    label: t(`common:roles.${value}`),
    hint:
      t(`roleHints.${value}`) + (hasSeats || value === 'accountant' ? '' : ` ${t('needsTeam')}`),
  }));
}
