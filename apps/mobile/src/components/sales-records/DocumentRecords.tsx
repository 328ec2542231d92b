import { salesRecordRoutes } from '@haler/contract/sales-records';
import { useApiQuery } from '../../hooks';
import { RecordCard } from './RecordCard';

export function DocumentRecords({ documentId }: { documentId: string }) {
  const records = useApiQuery(salesRecordRoutes.list, { query: { documentId } }).data?.items ?? [];
  return records.map(record => <RecordCard key={record.id} record={record} />);
}
