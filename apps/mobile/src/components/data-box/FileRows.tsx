import { fileRoutes } from '@haler/contract/files';
import FileText from 'lucide-react-native/icons/file-text';
import { useShareDownload } from '../../hooks';
import { ListRow, RowGroup } from '../common';

export function FileRows({
  label,
  files,
}: {
  label?: string;
  files: readonly { id: string; name: string }[];
}) {
  const download = useShareDownload(fileRoutes.download);
  if (files.length === 0) return null;
  return (
    <RowGroup label={label}>
      {files.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={FileText}
          title={name}
          onPress={() => download.mutate({ params: { fileId: id } })}
        />
      ))}
    </RowGroup>
  );
}
