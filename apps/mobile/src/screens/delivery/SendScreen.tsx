import { deliveryRoutes } from '@haler/contract/delivery';
import { documentRoutes } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { Pending, Screen } from '../../components/common';
import { MailForm } from '../../components/delivery/MailForm';
import { ShareInstead } from '../../components/delivery/ShareInstead';
import { useApiQuery, useParams, useServerInfo } from '../../hooks';

export default function SendScreen() {
  const { t } = useTranslation('delivery');
  const route = useParams<'SendDocument'>();
  const kind = route.kind === 'reminder' ? 'reminder' : 'document';
  const params = { documentId: route.id };
  const canSendMail = useServerInfo().data?.canSendMail ?? true;
  const document = useApiQuery(documentRoutes.get, { params });
  const proposal = useApiQuery(
    deliveryRoutes.propose,
    { params, query: { kind } },
    { enabled: canSendMail, offline: false },
  );
  // An earlier proposal may name an amount that has been paid since.
  const isFresh = !proposal.isStale || proposal.isFetchedAfterMount;

  if (canSendMail && document.data && proposal.data && isFresh)
    return <MailForm document={document.data} kind={kind} proposal={proposal.data} />;
  return (
    <Screen title={t(`title.${kind}`)}>
      {!canSendMail && document.data ? (
        <ShareInstead document={document.data} />
      ) : (
        <Pending query={document.error ? document : proposal} />
      )}
    </Screen>
  );
}
