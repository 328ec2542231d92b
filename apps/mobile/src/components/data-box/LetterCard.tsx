import type { LetterRow } from '@haler/contract/data-box';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { go, useFormat } from '../../hooks';
import { Card, DeadlinePill, Pill, Row, Text } from '../common';

const TONES = { new: 'brand', read: 'neutral', replied: 'good', done: 'good' } as const;

export function StatePill({ state }: Pick<LetterRow, 'state'>) {
  const { t } = useTranslation('dataBox');
  return <Pill tone={TONES[state]} filled={state === 'new'} label={t(`states.${state}`)} />;
}

interface Props {
  letter: LetterRow;
  /** In a list that spans companies. */
  recipient?: string;
  onPress?: () => void;
}

export function LetterCard({
  letter,
  recipient,
  onPress = () => go.to('Letter', { id: letter.id }),
}: Props) {
  const { t } = useTranslation('dataBox');
  const format = useFormat();
  const isReading = letter.content === 'reading';
  const isOpen = letter.state !== 'done' && !isReading;
  return (
    <Card gap="sm" onPress={onPress}>
      {recipient && (
        <Text variant="label" color="brand">
          {recipient}
        </Text>
      )}
      <Text variant="strong">{letter.sender || letter.subject}</Text>
      <Text>{isReading ? t('content.reading') : letter.summary}</Text>
      <Text variant="small" color="muted" numberOfLines={2}>
        {letter.subject}
      </Text>
      <Text variant="small" color="muted">
        {format.dateTime(letter.receivedAt).split(',')[0]}
      </Text>
      <Row gap="sm" wrap>
        <StatePill state={letter.state} />
        {isOpen && (
          <>
            {letter.deadline && <DeadlinePill day={letter.deadline} />}
            {letter.deadlineUnsure && (
              <Pill tone="warning" icon={CircleAlert} label={t('deadline.check')} />
            )}
            {!letter.deadline && !letter.deadlineUnsure && <Pill label={t('deadline.none')} />}
          </>
        )}
      </Row>
    </Card>
  );
}
