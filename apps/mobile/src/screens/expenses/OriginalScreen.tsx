import { fileRoutes } from '@haler/contract/files';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton, PdfView, QueryView, Screen } from '../../components/common';
import { WholePicture } from '../../components/expenses/WholePicture';
import { shareFile, useApiQuery, useParams } from '../../hooks';

export default function OriginalScreen() {
  const { t } = useTranslation(['expenses', 'common']);
  const params = useParams<'ExpenseOriginal'>();
  const query = useApiQuery(fileRoutes.download, { params });
  const file = query.data;
  const isPdf = file?.type === 'application/pdf';
  return (
    <Screen
      title={t('original')}
      scroll={!isPdf}
      headerRight={
        file && (
          <IconButton icon={Share} label={t('common:share')} onPress={() => shareFile(file)} />
        )
      }
    >
      <QueryView query={query}>
        {data =>
          isPdf ? <PdfView file={data} /> : <WholePicture fileId={params.fileId} original={data} />
        }
      </QueryView>
    </Screen>
  );
}
