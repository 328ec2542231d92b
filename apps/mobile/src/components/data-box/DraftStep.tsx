import {
  boxId,
  dataBoxRoutes,
  replyChanges,
  type LetterDetail,
  type Reply,
} from '@haler/contract/data-box';
import { hasGap } from '@haler/core/replies';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  call,
  confirm,
  go,
  refreshAll,
  rules,
  shareFile,
  useAction,
  useApiQuery,
  useAppForm,
  useDiscardGuard,
  useMay,
} from '../../hooks';
import { Banner, Button, Card, Screen, Text, TextField } from '../common';
import { ReplyAttachments } from './ReplyAttachments';
import { Sentences } from './TranslationCard';

const schema = object({
  draftCs: rules.text(replyChanges.shape.draftCs),
  recipientBox: rules.optionalText(boxId),
});
const idsOf = (files: Reply['attachments']) => files.map(file => file.id);

export function DraftStep({
  letter,
  draft,
  onRestart,
}: {
  letter: LetterDetail;
  draft: Reply;
  onRestart: () => void;
}) {
  const { t } = useTranslation(['dataBox', 'common']);
  const isConnected = Boolean(useApiQuery(dataBoxRoutes.settings).data?.connection);
  const maySend = useMay('manage') && isConnected;
  const [saved, setSaved] = useState(draft);
  const [attachments, setAttachments] = useState(draft.attachments);
  const form = useAppForm(schema, { draftCs: draft.draftCs, recipientBox: '' });
  const text = form.watch('draftCs');
  const isChanged =
    text.trim() !== saved.draftCs ||
    String(idsOf(attachments)) !== String(idsOf(saved.attachments));
  const leave = useDiscardGuard(isChanged);
  const params = { replyId: draft.id };

  async function store() {
    if (!isChanged) return saved;
    const reply = await call(dataBoxRoutes.updateReply, {
      params,
      body: { version: saved.version, draftCs: text, attachmentIds: idsOf(attachments) },
    });
    setSaved(reply);
    return reply;
  }
  const save = useAction(store, { form, success: t('common:saved') });
  const download = useAction(
    async () => store().then(async () => shareFile(await call(dataBoxRoutes.replyPdf, { params }))),
    { form },
  );
  const send = useAction(
    async (recipientBox?: string) =>
      call(dataBoxRoutes.sendReply, {
        params,
        body: { version: (await store()).version, recipientBox },
      }),
    { form, success: t('reply.sent'), onError: () => void refreshAll() },
  );
  const askToSend = form.handleSubmit(async ({ recipientBox }) => {
    if (!letter.senderBox && !recipientBox)
      return form.setError('recipientBox', { message: 'required' }, { shouldFocus: true });
    const question = {
      title: t('reply.ask'),
      message: t('reply.askMessage', {
        name: letter.sender,
        box: letter.senderBox ?? recipientBox,
      }),
      action: t('common:send'),
    };
    if (await confirm(question))
      send.mutate(recipientBox || undefined, {
        onSuccess: () => leave(() => go.backTo('Letter', { id: letter.id })),
      });
  });
  async function restart() {
    const question = {
      title: t('reply.restart'),
      message: t('reply.restartMessage'),
      action: t('common:continue'),
    };
    if ((!isChanged && saved.version === 1) || (await confirm(question))) onRestart();
  }

  const blocked = hasGap(text);
  const isLeaving = letter.replies.some(
    reply => reply.id === draft.id && reply.dispatch?.state === 'sending',
  );
  return (
    <Screen
      title={t('reply.title')}
      action={
        isChanged && {
          label: t('common:save'),
          busy: save.isPending,
          onPress: form.handleSubmit(() => save.mutate()),
        }
      }
      footer={
        <>
          <Button
            grow
            variant={maySend ? 'secondary' : 'primary'}
            icon={Download}
            label={t('common:download')}
            disabled={blocked}
            busy={download.isPending}
            onPress={() => download.mutate()}
          />
          {maySend && (
            <Button
              grow
              label={t('common:send')}
              disabled={blocked}
              busy={send.isPending}
              onPress={askToSend}
            />
          )}
        </>
      }
    >
      {isLeaving && <Banner tone="warning" message={t('dispatch.sending')} />}
      {draft.warnings.map(warning => (
        <Banner key={warning} tone="warning" message={t(`warnings.${warning}`)} />
      ))}
      {blocked && <Banner tone="warning" message={t('reply.gaps')} />}
      <Card title={t('reply.meaning')}>
        <Sentences sentences={draft.points} />
        <Text variant="caption" color="muted">
          {t(draft.machineTranslated ? 'reply.machine' : 'reply.asDrafted')}
        </Text>
        {!isLeaving && <Button variant="tinted" label={t('reply.restart')} onPress={restart} />}
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="draftCs"
          label={t('reply.czech')}
          disabled={isLeaving}
          autoCorrect={false}
          multiline
          numberOfLines={22}
        />
        {maySend && !letter.senderBox && (
          <TextField
            control={form.control}
            name="recipientBox"
            label={t('reply.recipientBox')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </Card>
      {!isLeaving && <ReplyAttachments files={attachments} onChange={setAttachments} />}
      {!maySend && (
        <Text variant="small" color="muted">
          {t(isConnected ? 'reply.ownerSends' : 'reply.portal')}
        </Text>
      )}
    </Screen>
  );
}
