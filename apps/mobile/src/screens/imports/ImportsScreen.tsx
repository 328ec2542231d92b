import { MAX_IMPORT_FILES, MAX_IMPORT_MEGABYTES, importRoutes } from '@haler/contract/imports';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  Skeleton,
  Text,
} from '../../components/common';
import { go, pickFiles, useApiAction, useApiQuery } from '../../hooks';

export default function ImportsScreen() {
  const { t } = useTranslation('imports');
  const recent = useApiQuery(importRoutes.list, {}, { offline: false });
  const upload = useApiAction(importRoutes.upload);

  async function choose() {
    const files = await pickFiles({ multiple: true });
    if (files.length > 0)
      upload.mutate({ files }, { onSuccess: ({ id }) => go.to('Import', { id }) });
  }

  return (
    <Screen title={t('title')}>
      <Card>
        <Text>{t('intro')}</Text>
        <Text color="muted">
          {t('formats', { files: MAX_IMPORT_FILES, megabytes: MAX_IMPORT_MEGABYTES })}
        </Text>
        <Button icon={Download} label={t('choose')} busy={upload.isPending} onPress={choose} />
      </Card>
      <QueryView query={recent} skeleton={<Skeleton cards={1} />}>
        {({ items }) => (
          <RowGroup label={t('recent')}>
            {items.map(({ id, state, fileNames }) => (
              <ListRow
                key={id}
                brief
                icon={FileText}
                title={fileNames.slice(0, 3).join(', ')}
                subtitle={t(`states.${state}`)}
                onPress={() => go.to('Import', { id })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
