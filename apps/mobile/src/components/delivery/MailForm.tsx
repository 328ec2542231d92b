import Paperclip from 'lucide-react-native/icons/paperclip';
import SendIcon from 'lucide-react-native/icons/send';
import { customerRoutes } from '@haler/contract/customers';
import { deliveryRoutes, mailText, newMail, type MailProposal } from '@haler/contract/delivery';
import type { DocumentDetail } from '@haler/contract/documents';
import { LOCALES, type Locale } from '@haler/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, type InferType } from 'yup';
import {
  call,
  confirm,
  go,
  newId,
  rules,
  useAction,
  useAppForm,
  useDiscardGuard,
  useLanguage,
} from '../../hooks';
import { useMailLanguages } from '../../hooks/documents/useMailLanguages';
import { useDocumentWords } from '../../hooks/documents/useDocumentWords';
import { Button, Card, ListRow, RowGroup, Screen, Select, SwitchField, TextField } from '../common';
import { InYourLanguage } from './InYourLanguage';

const addressesIn = (typed: string) => typed.split(/[\s,;]+/).filter(Boolean);

const schema = object({
  to: rules.text().test((typed, { createError }) => {
    const issue = newMail.shape.to.safeParse(addressesIn(typed)).error?.issues[0];
    return issue
      ? createError({ message: issue.path.length > 0 ? 'invalid_email' : 'too_long' })
      : true;
  }),
  subject: rules.text(mailText.shape.subject),
  text: rules.text(mailText.shape.text),
  locale: rules.oneOf(LOCALES),
  remember: rules.flag(),
});

interface Props {
  document: DocumentDetail;
  kind: 'document' | 'reminder';
  proposal: MailProposal;
}

export function MailForm({ document, kind, proposal }: Props) {
  const { t } = useTranslation(['delivery', 'common']);
  const languages = useMailLanguages();
  const words = useDocumentWords();
  const language = useLanguage();
  const [id] = useState(() => newId());
  const { customerId } = document;
  const lacksAddress = proposal.to.length === 0 && customerId !== null;
  const form = useAppForm(schema, {
    ...proposal,
    to: proposal.to.join(', '),
    remember: lacksAddress,
  });
  const {
    control,
    formState: { isDirty, dirtyFields },
  } = form;
  const leave = useDiscardGuard(isDirty);
  const params = { documentId: document.id };

  const translate = useAction(
    async (locale: Locale) => {
      const question = { title: t('replaceText'), action: t('replace') };
      if ((dirtyFields.subject || dirtyFields.text) && !(await confirm(question)))
        return form.setValue('locale', locale);
      const next = await call(deliveryRoutes.propose, { params, query: { kind, locale } });
      for (const name of ['subject', 'text', 'locale'] as const)
        form.resetField(name, { defaultValue: next[name] });
      form.setValue('locale', locale);
    },
    { refresh: false },
  );

  const sending = useAction(
    async ({ remember, ...values }: InferType<typeof schema>) => {
      const to = addressesIn(values.to);
      if (remember && customerId) {
        const { version } = await call(customerRoutes.get, { params: { customerId } });
        await call(customerRoutes.update, {
          params: { customerId },
          body: { version, email: to[0] },
        });
      }
      await call(kind === 'reminder' ? deliveryRoutes.remind : deliveryRoutes.send, {
        params,
        body: { ...values, id, to },
      });
      leave(() => go.backTo('Document', { id: document.id }));
    },
    { form },
  );

  return (
    <Screen
      title={t(`title.${kind}`)}
      subtitle={words.name(document)}
      footer={
        <Button
          grow
          icon={SendIcon}
          label={t('common:send')}
          busy={sending.isPending}
          disabled={translate.isPending}
          onPress={form.handleSubmit(values => sending.mutate(values))}
        />
      }
    >
      <Card>
        <TextField
          control={control}
          name="to"
          kind="email"
          label={t('to')}
          hint={t('toHint')}
          autoFocus={proposal.to.length === 0}
        />
        {lacksAddress && <SwitchField control={control} name="remember" label={t('remember')} />}
        <Select
          label={t('language')}
          options={languages}
          value={form.watch('locale')}
          onChange={translate.mutate}
        />
        <TextField control={control} name="subject" label={t('subject')} />
        <TextField
          control={control}
          name="text"
          label={t('text')}
          hint={t('textHint')}
          multiline
          numberOfLines={8}
        />
      </Card>
      {form.watch('locale') !== language && <InYourLanguage documentId={document.id} kind={kind} />}
      <RowGroup>
        <ListRow
          icon={Paperclip}
          title={words.name(document)}
          subtitle={t('attached')}
          onPress={() => go.to('DocumentPdf', { id: document.id })}
        />
      </RowGroup>
    </Screen>
  );
}
