import type { TaxEvent } from '@haler/contract/taxes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import { useCrowns } from '../../hooks/taxes/useCrowns';
import { Button, DeadlinePill, FilterPills, ItemCard, Pill, Section, Text } from '../common';
import { EventSheet } from './EventSheet';

const SHOWN_AT_FIRST = 5;
const keyOf = ({ kind, period }: TaxEvent) => `${kind}:${period}`;
const isOpen = ({ state }: TaxEvent) => state === 'upcoming' || state === 'overdue';

export function Calendar({ events }: { events: readonly TaxEvent[] }) {
  const { t } = useTranslation('taxes');
  const format = useFormat();
  const crowns = useCrowns();
  const [show, setShow] = useState<'open' | 'earlier'>(events.some(isOpen) ? 'open' : 'earlier');
  const [showsAll, setShowsAll] = useState(false);
  const [sheet, setSheet] = useState({ key: '', visible: false });
  const listed =
    show === 'open' ? events.filter(isOpen) : events.filter(one => !isOpen(one)).reverse();
  const chosen = events.find(one => keyOf(one) === sheet.key);

  return (
    <Section title={t('calendar.title')}>
      <FilterPills
        value={show}
        onChange={setShow}
        options={(['open', 'earlier'] as const).map(value => ({
          value,
          label: t(`calendar.${value}`),
        }))}
      />
      {listed.length === 0 && <Text color="muted">{t('calendar.empty')}</Text>}
      {listed.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map(event => (
        <ItemCard
          key={keyOf(event)}
          title={event.title}
          subtitle={[format.day(event.dueDate), event.provisional && t('provisional')]
            .filter(Boolean)
            .join(' · ')}
          amount={event.amount === null ? undefined : crowns(event.amount)}
          badge={
            isOpen(event) ? (
              <DeadlinePill besideDate day={event.dueDate} />
            ) : (
              event.state === 'done' && <Pill tone="good" label={t('calendar.done')} />
            )
          }
          onPress={() => setSheet({ key: keyOf(event), visible: true })}
        />
      ))}
      {!showsAll && listed.length > SHOWN_AT_FIRST && (
        <Button variant="tinted" label={t('calendar.showAll')} onPress={() => setShowsAll(true)} />
      )}
      {chosen && (
        <EventSheet
          event={chosen}
          visible={sheet.visible}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </Section>
  );
}
