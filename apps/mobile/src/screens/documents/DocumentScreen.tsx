import { documentRoutes } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { Pending, Screen } from '../../components/common';
import { IssuedDocument } from '../../components/documents/detail/IssuedDocument';
import { DraftEditor } from '../../components/documents/draft/DraftEditor';
import { useAllWaiting, useApiQuery, useParams } from '../../hooks';
import { draftOfWaiting } from '../../hooks/documents/useDraft';

/** One link for a document's whole life: the form while it is a draft, then its detail. */
export default function DocumentScreen() {
  const { t } = useTranslation('documents');
  const { id } = useParams<'Document'>();
  const query = useApiQuery(documentRoutes.get, { params: { documentId: id } });
  const allWaiting = useAllWaiting();
  const waiting = allWaiting?.find(item => item.id === id);
  const saved = query.data;
  const draft =
    (waiting && draftOfWaiting(waiting)) ?? (saved?.actions.includes('edit') ? saved : null);

  if (allWaiting && saved && !saved.actions.includes('edit'))
    return <IssuedDocument document={saved} />;
  if (allWaiting && draft)
    return <DraftEditor id={id} start={draft} saved={saved} onIssued={query.refetch} />;
  return <Screen title={t('one')}>{allWaiting && <Pending query={query} />}</Screen>;
}
