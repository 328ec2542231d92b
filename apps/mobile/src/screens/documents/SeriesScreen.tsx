import { documentRoutes, type SeriesView } from '@haler/contract/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, QueryView, RowGroup, Screen, Text } from '../../components/common';
import { SeriesSheet } from '../../components/documents/SeriesSheet';
import { useApiQuery } from '../../hooks';
import { useDocumentWords } from '../../hooks/documents/useDocumentWords';

export default function SeriesScreen() {
  const { t } = useTranslation('documents');
  const { typeName } = useDocumentWords();
  const series = useApiQuery(documentRoutes.listSeries);
  const [editing, setEditing] = useState<SeriesView | null>(null);
  return (
    <Screen title={t('series.title')}>
      <Text color="muted">{t('series.hint')}</Text>
      <QueryView query={series}>
        {({ items }) => (
          <RowGroup>
            {items.map(one => (
              <ListRow
                key={one.type}
                title={typeName(one.type)}
                subtitle={t('series.next', { number: one.nextNumber })}
                onPress={() => setEditing(one)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {editing && <SeriesSheet series={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
