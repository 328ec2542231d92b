import { assistantRoutes, newAssistantToken, type AssistantToken } from '@haler/contract/assistant';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  Banner,
  Button,
  Card,
  CopyRow,
  IconButton,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  Text,
  TextField,
  UpgradeBanner,
} from '../../components/common';
import {
  confirm,
  rules,
  useApiAction,
  useApiQuery,
  useAppForm,
  useFormat,
  usePlanHas,
} from '../../hooks';

const schema = object({ name: rules.text(newAssistantToken.shape.name) });

export default function AssistantScreen() {
  const { t } = useTranslation(['assistant', 'common']);
  const format = useFormat();
  const isPro = usePlanHas('assistant');
  const tokens = useApiQuery(assistantRoutes.list);
  const form = useAppForm(schema, { name: '' });
  const create = useApiAction(assistantRoutes.create, { form });
  const revoke = useApiAction(assistantRoutes.revoke, { success: t('revoked') });
  const save = form.handleSubmit(body =>
    create.mutate({ body }, { onSuccess: () => form.reset() }),
  );

  async function askToRevoke({ id, name }: AssistantToken) {
    if (
      !(await confirm({
        title: t('revokeNamed', { name }),
        message: t('revokeHint'),
        action: t('revoke'),
        destructive: true,
      }))
    )
      return;
    revoke.mutate(
      { params: { tokenId: id } },
      { onSuccess: () => id === create.data?.id && create.reset() },
    );
  }

  return (
    <Screen title={t('title')}>
      {!isPro && <UpgradeBanner feature="assistant" />}
      <QueryView query={tokens}>
        {({ url, items }) => (
          <>
            <Card>
              <Text>{t('intro')}</Text>
              <CopyRow label={t('address')} value={url} />
            </Card>
            {create.data ? (
              <Card>
                <Banner tone="warning" message={t('shownOnce')} />
                <CopyRow label={t('token')} value={create.data.token} />
                <Button label={t('common:done')} onPress={create.reset} />
              </Card>
            ) : (
              isPro && (
                <Card>
                  <TextField
                    control={form.control}
                    name="name"
                    label={t('name')}
                    hint={t('nameHint')}
                  />
                  <Button label={t('create')} busy={create.isPending} onPress={save} />
                </Card>
              )
            )}
            <RowGroup label={t('tokens')}>
              {items.map(token => (
                <ListRow
                  key={token.id}
                  icon={KeyRound}
                  title={token.name}
                  subtitle={
                    token.lastUsedAt
                      ? t('lastUsed', { when: format.dateTime(token.lastUsedAt) })
                      : t('neverUsed')
                  }
                  right={
                    <IconButton
                      icon={Trash}
                      tone="bad"
                      label={t('revokeNamed', { name: token.name })}
                      onPress={() => askToRevoke(token)}
                    />
                  }
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
