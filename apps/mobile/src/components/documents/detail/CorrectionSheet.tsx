import { documentRoutes, draftContent, type DocumentRow } from '@haler/contract/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { go, newId, rules, useApiAction, useAppForm } from '../../../hooks';
import { FormSheet, Text, TextField } from '../../common';

const schema = object({ reason: rules.text(draftContent.shape.reason) });

export function CorrectionSheet({
  document,
  onClose,
}: {
  document: DocumentRow;
  onClose: () => void;
}) {
  const { t } = useTranslation('documents');
  const [id] = useState(() => newId());
  const form = useAppForm(schema, { reason: '' });
  const correct = useApiAction(documentRoutes.correct, { form, success: t('correction.done') });
  const save = form.handleSubmit(({ reason }) =>
    correct.mutate(
      { params: { documentId: document.id }, body: { id, reason } },
      {
        onSuccess() {
          onClose();
          go.to('Document', { id });
        },
      },
    ),
  );
  return (
    <FormSheet
      title={t('actions.correct')}
      form={form}
      action={t('correction.action')}
      busy={correct.isPending}
      onSubmit={save}
      onClose={onClose}
    >
      <Text color="label">{t('correction.explanation', { number: document.number })}</Text>
      <TextField
        control={form.control}
        name="reason"
        term="creditNote"
        label={t('fields.reason')}
        hint={t('draft.reasonHint')}
      />
    </FormSheet>
  );
}
