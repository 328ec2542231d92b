import type { AdvanceQuestion, ImportChoices } from '@haler/contract/imports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import { Button, Card, RadioList, Text } from '../common';

const MOST_SHOWN = 20;
/** No document's number is blank. */
const NONE = ' ';

interface Props {
  questions: AdvanceQuestion[];
  answers: ImportChoices['advances'];
  onChange: (answers: ImportChoices['advances']) => void;
}

export function AdvanceQuestions({ questions, answers, onChange }: Props) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const open = questions.filter(one => !one.isAnswered);
  const shown =
    questions.length > MOST_SHOWN
      ? [...open, ...questions.filter(one => one.isAnswered)]
      : questions;
  const firstOfEach = open.map(one => [one.key, one.invoices[0]?.number ?? null] as const);
  return (
    <>
      {shown.slice(0, MOST_SHOWN).map(({ key, number, name, currency, ...one }) => {
        const question = t('advance.question', { number });
        const facts = [name, format.day(one.date), format.money(one.amount, currency)];
        return (
          <Card key={key}>
            <Text variant="heading">{question}</Text>
            <Text color="muted">{facts.filter(Boolean).join(' · ')}</Text>
            <RadioList
              label={question}
              value={one.isAnswered ? (answers[key] ?? NONE) : null}
              onChange={value => onChange({ ...answers, [key]: value === NONE ? null : value })}
              options={[
                ...one.invoices.map(({ number: value, date, total }) => ({
                  value,
                  label: [value, format.day(date), format.money(total, currency)].join(' · '),
                })),
                { value: NONE, label: t('advance.none') },
              ]}
            />
          </Card>
        );
      })}
      {open.length > 1 && (
        <Button
          label={t('advance.firstOfEach', { open: open.length })}
          onPress={() => onChange({ ...answers, ...Object.fromEntries(firstOfEach) })}
        />
      )}
    </>
  );
}
