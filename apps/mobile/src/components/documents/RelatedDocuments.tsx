import type { DocumentRow } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { go, useFormat } from '../../hooks';
import { useDocumentWords } from '../../hooks/documents/useDocumentWords';
import { ListRow, RowGroup } from '../common';
import { StatePill } from './StatePill';

export function RelatedDocuments({ rows }: { rows: readonly DocumentRow[] }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const words = useDocumentWords();
  return (
    <RowGroup label={t('detail.related')}>
      {rows.map(row => (
        <ListRow
          key={row.id}
          title={words.name(row)}
          subtitle={format.money(row.totalGross, row.currency)}
          right={<StatePill state={row.state} invoiced={row.invoiced} />}
          onPress={() => go.to('Document', { id: row.id })}
        />
      ))}
    </RowGroup>
  );
}
