import { dataBoxRoutes, replyNotes, type LetterDetail, type Reply } from '@haler/contract/data-box';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useApiAction, useAppForm, useDiscardGuard } from '../../hooks';
import { Banner, Button, Card, Row, Screen, Text, TextField } from '../common';

const schema = object({ notesEn: rules.text(replyNotes.shape.notesEn) });

// The notes are read as English, whatever the app's language.
const USUAL_ANSWERS = {
  moreTime: 'I need 14 more days.',
  alreadyPaid: 'I have already paid.',
  attached: 'The documents are attached.',
  payLater: 'I ask to pay later.',
  objection: 'I object.',
} as const;

export function NotesStep({
  letter,
  notes,
  onDrafted,
}: {
  letter: LetterDetail;
  notes: string;
  onDrafted: (draft: Reply) => void;
}) {
  const { t } = useTranslation('dataBox');
  const form = useAppForm(schema, { notesEn: notes });
  useDiscardGuard(form.formState.isDirty);
  const draft = useApiAction(dataBoxRoutes.draftReply, { form });
  const submit = form.handleSubmit(body =>
    draft.mutate({ params: { letterId: letter.id }, body }, { onSuccess: onDrafted }),
  );
  const add = (sentence: string) =>
    form.setValue('notesEn', `${form.getValues('notesEn').trim()}\n${sentence}`.trim(), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <Screen
      title={t('reply.title')}
      footer={<Button grow label={t('reply.draft')} busy={draft.isPending} onPress={submit} />}
    >
      {letter.needsForm && <Banner tone="warning" message={t('warnings.needsForm')} />}
      <Card>
        <Text variant="strong">{letter.sender}</Text>
        <TextField
          control={form.control}
          name="notesEn"
          label={t('reply.notes')}
          hint={t('reply.notesHint')}
          multiline
          numberOfLines={5}
        />
        <Text variant="label" color="label">
          {t('reply.usual')}
        </Text>
        <Row gap="sm" wrap>
          {(Object.keys(USUAL_ANSWERS) as (keyof typeof USUAL_ANSWERS)[]).map(answer => (
            <Button
              key={answer}
              small
              variant="tinted"
              label={t(`answers.${answer}`)}
              onPress={() => add(USUAL_ANSWERS[answer])}
            />
          ))}
        </Row>
      </Card>
    </Screen>
  );
}
