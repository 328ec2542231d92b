import {
  deliveryRoutes,
  MAIL_PLACEHOLDERS,
  mailText,
  type MailText,
  type SavedText,
} from '@haler/contract/delivery';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { confirm, rules, useApiAction, useAppForm } from '../../hooks';
import { Button, FormSheet, Text, TextField } from '../common';

const schema = object({
  subject: rules.text(mailText.shape.subject),
  text: rules.text(mailText.shape.text),
});

export function MailTextSheet({ saved, onClose }: { saved: SavedText; onClose: () => void }) {
  const { t } = useTranslation(['delivery', 'common']);
  const { kind, locale, subject, text } = saved;
  const form = useAppForm(schema, { subject, text });
  const saving = useApiAction(deliveryRoutes.saveText, { form, success: t('common:saved') });
  const save = (own: MailText | null) =>
    saving.mutate({ body: { kind, locale, own } }, { onSuccess: onClose });
  const restore = async () =>
    (await confirm({ title: t('replaceText'), action: t('replace') })) && save(null);
  return (
    <FormSheet
      title={t(`settings.kinds.${kind}`)}
      form={form}
      busy={saving.isPending}
      onSubmit={form.handleSubmit(save)}
      onClose={onClose}
    >
      <TextField control={form.control} name="subject" label={t('subject')} />
      <TextField
        control={form.control}
        name="text"
        label={t('text')}
        hint={t('textHint')}
        multiline
        numberOfLines={8}
      />
      <Text variant="caption" color="muted" selectable>
        {t('settings.placeholders', {
          list: MAIL_PLACEHOLDERS.map(name => `{${name}}`).join(', '),
        })}
      </Text>
      {!saved.isDefault && (
        <Button variant="tinted" label={t('settings.restore')} onPress={restore} />
      )}
    </FormSheet>
  );
}
