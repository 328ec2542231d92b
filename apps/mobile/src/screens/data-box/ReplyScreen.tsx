import { dataBoxRoutes, type Reply } from '@haler/contract/data-box';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending, Screen } from '../../components/common';
import { DraftStep } from '../../components/data-box/DraftStep';
import { NotesStep } from '../../components/data-box/NotesStep';
import { useApiQuery, useParams } from '../../hooks';

export default function ReplyScreen() {
  const { t } = useTranslation('dataBox');
  const { id } = useParams<'LetterReply'>();
  const query = useApiQuery(dataBoxRoutes.get, { params: { letterId: id } });
  const [step, setStep] = useState<{ draft: Reply } | { notes: string }>();
  const letter = query.data;
  if (!letter) {
    return (
      <Screen title={t('reply.title')}>
        <Pending query={query} />
      </Screen>
    );
  }
  if (!step) {
    const draft = letter.replies.find(({ dispatch }) => !dispatch || dispatch.state === 'sending');
    setStep(draft ? { draft } : { notes: '' });
    return null;
  }
  return 'draft' in step ? (
    <DraftStep
      letter={letter}
      draft={step.draft}
      onRestart={() => setStep({ notes: step.draft.notesEn })}
    />
  ) : (
    <NotesStep letter={letter} notes={step.notes} onDrafted={draft => setStep({ draft })} />
  );
}
