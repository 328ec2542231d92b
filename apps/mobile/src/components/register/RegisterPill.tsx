import type { RegisterCard } from '@haler/contract/register';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useCheckedDay } from '../../hooks/register/useCheckedDay';
import { Pill } from '../common';

/** How far a business has been checked. Warnings speak for themselves, so with one it is silent. */
export function RegisterPill({
  card: { outcome, subject, stale, checkedAt, warnings },
}: {
  card: RegisterCard;
}) {
  const { t } = useTranslation('register');
  const checkedDay = useCheckedDay();
  if (outcome === 'unknown') return <Pill icon={Clock} label={t('pill.unknown')} />;
  if (stale && checkedAt)
    return <Pill icon={Clock} label={t('pill.checkedOn', { date: checkedDay(checkedAt) })} />;
  if (!subject || warnings.length > 0) return null;
  if (subject.vatStatus === null) return <Pill icon={Clock} label={t('pill.noVat')} />;
  return (
    <Pill
      tone="good"
      icon={CircleCheck}
      label={t(subject.ico ? 'pill.checked' : 'pill.validVat')}
    />
  );
}
