import Share from 'lucide-react-native/icons/share';
import { documentRoutes, type DocumentRow } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, PdfView, QueryView, Screen, Skeleton } from '../../components/common';
import { useApiQuery, useParams } from '../../hooks';
import { useDocumentCommands } from '../../hooks/documents/useDocumentCommands';
import { useDocumentWords } from '../../hooks/documents/useDocumentWords';
import { space } from '../../theme';

function ShareButton({ document }: { document: DocumentRow }) {
  const { t } = useTranslation('documents');
  const { share, busy } = useDocumentCommands(document);
  return <IconButton icon={Share} label={t('actions.share')} busy={busy} onPress={share} />;
}

export default function PdfScreen() {
  const { t } = useTranslation('documents');
  const words = useDocumentWords();
  const params = { documentId: useParams<'DocumentPdf'>().id };
  const document = useApiQuery(documentRoutes.get, { params }).data;
  const pdf = useApiQuery(documentRoutes.pdf, { params });
  // The copy at hand may be the preview of an earlier draft.
  const data = pdf.isStale && !pdf.isFetchedAfterMount ? undefined : pdf.data;
  return (
    <Screen
      title={document?.number ? words.name(document) : t('draft.preview')}
      scroll={false}
      headerRight={document && <ShareButton document={document} />}
    >
      <QueryView
        query={{ data, error: pdf.error, refetch: pdf.refetch }}
        skeleton={
          <View style={{ padding: space.lg }}>
            <Skeleton />
          </View>
        }
      >
        {file => <PdfView file={file} />}
      </QueryView>
    </Screen>
  );
}
