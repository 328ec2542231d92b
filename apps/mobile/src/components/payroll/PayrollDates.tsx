import { todoRoutes } from '@haler/contract/todos';
import { useTranslation } from 'react-i18next';
import { go, useApiQuery, useFormat } from '../../hooks';
import { DeadlinePill, ItemCard, Section } from '../common';

/** An employer's open dates, for the tax calendar. They are the payroll's to-dos. */
export function PayrollDates() {
  const { t } = useTranslation('payroll');
  const format = useFormat();
  const dates = useApiQuery(todoRoutes.list).data?.items.filter(todo =>
    todo.id.startsWith('payroll:'),
  );
  if (!dates?.length) return null;
  return (
    <Section title={t('title')}>
      {dates.map(
        ({ id, title, reason, dueDate, link }) =>
          dueDate && (
            <ItemCard
              key={id}
              title={title}
              subtitle={`${reason} · ${format.day(dueDate)}`}
              badge={<DeadlinePill besideDate day={dueDate} />}
              onPress={() => go.link(link)}
            />
          ),
      )}
    </Section>
  );
}
