import { dataBoxRoutes, type LetterDetail } from '@haler/contract/data-box';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiAction, useFormat, useMay } from '../../hooks';
import { Banner, Button, Card, Column, DateInput, DeadlinePill, Row, Sheet, Text } from '../common';

function Correction({ letter, onClose }: { letter: LetterDetail; onClose: () => void }) {
  const { t } = useTranslation(['dataBox', 'common']);
  const [day, setDay] = useState(letter.deadline ?? '');
  const update = useApiAction(dataBoxRoutes.update, { success: t('common:saved') });
  const save = (deadline: string | null) =>
    update.mutate(
      { params: { letterId: letter.id }, body: { version: letter.version, deadline } },
      { onSuccess: onClose },
    );
  return (
    <Sheet
      visible
      title={t('deadline.correct')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('common:save')}
          disabled={!day}
          busy={update.isPending}
          onPress={() => save(day)}
        />
      }
    >
      <DateInput label={t('deadline.title')} value={day} onChange={setDay} />
      {letter.deadlineCorrected && (
        <Button variant="plain" label={t('deadline.undo')} onPress={() => save(null)} />
      )}
    </Sheet>
  );
}

export function DeadlineCard({ letter }: { letter: LetterDetail }) {
  const { t } = useTranslation(['dataBox', 'common']);
  const format = useFormat();
  const mayWrite = useMay('write');
  const [correcting, setCorrecting] = useState(false);
  const { deadline } = letter;
  return (
    <Card title={t('deadline.title')}>
      <Row wrap>
        <Text grow variant={deadline ? 'figure' : 'strong'} testID="deadline">
          {deadline ? format.day(deadline) : t('deadline.none')}
        </Text>
        {deadline && letter.state !== 'done' && <DeadlinePill day={deadline} besideDate />}
      </Row>
      {letter.deadlineCorrected && (
        <Text variant="small" color="muted">
          {t('deadline.corrected')}
        </Text>
      )}
      {letter.deadlineUnsure && (
        <Banner tone="warning" message={t(deadline ? 'deadline.unsure' : 'deadline.unsureNone')} />
      )}
      {letter.deadlines.map(({ date, purpose, sentence, payBy }) => (
        <Column key={date + purpose} gap="xs">
          <Text variant="label">{t(`purposes.${purpose}`, { day: format.day(date) })}</Text>
          <Text variant="small" color="muted" selectable>
            {sentence ? `„${sentence}“` : t('deadline.usual')}
          </Text>
          {payBy && <Text variant="small">{t('deadline.payBy', { day: format.day(payBy) })}</Text>}
        </Column>
      ))}
      <Text variant="caption" color="muted">
        {t('common:notAdvice')}
      </Text>
      {mayWrite && (
        <Button
          variant="tinted"
          label={t(deadline ? 'deadline.correct' : 'deadline.set')}
          onPress={() => setCorrecting(true)}
        />
      )}
      {correcting && <Correction letter={letter} onClose={() => setCorrecting(false)} />}
    </Card>
  );
}
