import { draftContent } from '@haler/contract/documents';
import { useState } from 'react';
import { DraftEditor } from '../../components/documents/draft/DraftEditor';
import { FREE_TYPES } from '../../components/documents/draft/choices';
import { go, newId, useParams } from '../../hooks';

export default function NewDocumentScreen() {
  const params = useParams<'NewDocument'>();
  const [id] = useState(() => newId());
  const [start] = useState(() => ({
    origin: null,
    content: draftContent.parse({
      type: FREE_TYPES.find(type => type === params.type),
      customerId: draftContent.shape.customerId.safeParse(params.customerId).data,
    }),
  }));
  return <DraftEditor id={id} start={start} onIssued={() => go.replace('Document', { id })} />;
}
