import { deliveryRoutes } from '@haler/contract/delivery';
import type { DocumentRow } from '@haler/contract/documents';
import { useEffect, useState } from 'react';
import { refreshAll, useApiQuery } from '..';

const WHILE_QUEUED = 2000;

/** A document's newest mail and public link. A queued mail is followed until it is sent or refused. */
export function useMails({ id, state }: DocumentRow) {
  const [following, setFollowing] = useState(false);
  const { data } = useApiQuery(
    deliveryRoutes.listMails,
    { params: { documentId: id } },
    { enabled: state !== 'draft', every: following && WHILE_QUEUED },
  );
  const isQueued = data?.items.some(mail => mail.state === 'queued') ?? false;
  useEffect(() => {
    // Sending changes the document's state and history.
    if (following && !isQueued) void refreshAll();
    setFollowing(isQueued);
  }, [following, isQueued]);
  return { latest: data?.items[0], link: data?.link ?? null };
}
