import { daysBetween, type Day } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '../../hooks/common/useFormat';
import { Pill } from './Badges';

/** "3 days late", "today", "in 5 days", or the date when it is further off and not `besideDate`. */
export function DeadlinePill({ day, besideDate }: { day: Day; besideDate?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const left = daysBetween(useToday(), day);
  const inDays = t('deadline.inDays', { count: left });
  if (left > 7)
    return (
      <Pill
        tone={left > 21 ? 'neutral' : 'warning'}
        label={besideDate ? inDays : format.shortDay(day)}
      />
    );
  if (left < 0) return <Pill tone="bad" label={t('deadline.late', { count: -left })} />;
  const soon = left === 0 ? t('deadline.today') : t('deadline.tomorrow');
  return <Pill tone="bad" label={left < 2 ? soon : inDays} />;
}
