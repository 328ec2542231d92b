import Eye from 'lucide-react-native/icons/eye';
import type { DocumentDetail, DraftProblem } from '@haler/contract/documents';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { go, useFormat, useServerInfo } from '../../../hooks';
import { useDocumentWords } from '../../../hooks/documents/useDocumentWords';
import { useDraft, type Draft } from '../../../hooks/documents/useDraft';
import { useDraftCommands } from '../../../hooks/documents/useDraftCommands';
import { usePreview } from '../../../hooks/documents/usePreview';
import { Button, QueryView, Screen } from '../../common';
import { DutyNotice } from '../../sales-records/DutyNotice';
import { CustomerPicker } from '../../customers/CustomerPicker';
import { RelatedDocuments } from '../RelatedDocuments';
import { followsOriginal } from './choices';
import { ContentCards, type OpenSheet } from './ContentCards';
import { CorrectionCard } from './CorrectionCard';
import { DatesCard } from './DatesCard';
import { DraftFooter } from './DraftFooter';
import { DraftNotices } from './DraftNotices';
import { Problems } from './Problems';
import { QrPreview } from './QrPreview';

/** Plain to see on the form itself, and Issue stops at them, so they are named only then. */
const SELF_EVIDENT = ['customer_missing', 'lines_missing'];

interface Props {
  id: string;
  start: Draft;
  saved?: DocumentDetail;
  onIssued: () => unknown;
}

/** The one form of every type of document, which is also where a sentence is checked. */
export function DraftEditor({ id, start, saved: fetched, onIssued }: Props) {
  const { t } = useTranslation(['documents', 'common']);
  const words = useDocumentWords();
  const format = useFormat();
  const draft = useDraft(id, start, fetched);
  const { content, origin, saved, change } = draft;
  const preview = usePreview(id, content, saved);
  const canSendMail = useServerInfo().data?.canSendMail ?? false;
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const [tried, setTried] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const problemsTop = useRef(0);
  const scrollTo = (y: number) => scroll.current?.scrollTo({ y: Math.max(0, y - 80), animated });
  const commands = useDraftCommands({
    id,
    draft,
    shown: preview.data?.frozen,
    onIssued,
    onBlocked: () => setTried(true),
  });
  // The register's warnings stand on the customer's card.
  const problems = (preview.data?.review.problems ?? []).filter(
    ({ code }) => !code.startsWith('register.') && (tried || !SELF_EVIDENT.includes(code)),
  );
  const doubts = origin?.doubtful ?? [];
  const { type, lines } = content;

  function fix({ fix: where, code }: DraftProblem) {
    const related = saved?.related.find(one => one.type === 'advance');
    const line = code === 'line_text_missing' ? lines.findIndex(one => !one.text) : 0;
    if (code === 'advance_unusable') return change({ advanceIds: [] });
    const ways = {
      customerId: () => scrollTo(0),
      dates: () => scrollTo(0),
      reason: () => scrollTo(0),
      lines: () =>
        line > 0 || lines.length < 2
          ? setSheet(Math.max(line, 0))
          : scrollTo(problemsTop.current / 2),
      treatment: () => setSheet('treatment'),
      fxRate: () => setSheet('details'),
      paymentMethod: () => setSheet('details'),
      variableSymbol: () => setSheet('details'),
      editCustomer: () => go.link(`/customers/${content.customerId}/edit`),
      editCompany: () =>
        go.link(code === 'must_become_identified' ? '/settings/vat' : '/settings/company'),
      editAccounts: () => go.link('/settings/accounts'),
      openRelated: () => related && go.to('Document', { id: related.id }),
    };
    ways[where]();
  }

  const isNew = !fetched && !origin && type !== 'credit' && type !== 'paymentTax';
  const { issue } = commands;
  // On a small phone the lines are out of sight when Issue is tapped, so the header has the total.
  const shown = preview.data?.frozen;
  const total = shown && lines.length > 0 && format.money(shown.totals.payable, shown.currency);
  return (
    <Screen
      title={isNew ? t(`new.${type}`) : t('draft.title')}
      subtitle={[!isNew && words.typeName(type), total].filter(Boolean).join(' · ')}
      scrollRef={scroll}
      action={
        draft.dirty &&
        !issue.isPending && { label: t('common:save'), busy: draft.saving, onPress: commands.save }
      }
      footer={
        preview.data && (
          <DraftFooter
            type={type}
            problems={problems.length}
            canSend={canSendMail && content.customerId !== null}
            busy={issue.isPending ? (issue.variables.thenSend ? 'issueAndSend' : 'issue') : null}
            onShowProblems={() => scrollTo(problemsTop.current)}
            onDiscard={commands.discard}
            onIssue={how => issue.mutate({ thenSend: how === 'issueAndSend' })}
          />
        )
      }
    >
      <DraftNotices origin={origin} isEmpty={lines.length === 0} conflict={draft.conflict} />
      {type === 'cashReceipt' && <DutyNotice />}
      <QueryView query={preview}>
        {({ frozen, review }) => (
          <>
            <CustomerPicker
              value={content.customerId}
              said={origin?.customerIco ?? origin?.customerName}
              candidates={origin?.customerCandidates}
              doubtful={doubts.includes('customer')}
              disabled={followsOriginal(content)}
              onChange={(customerId, customer) => {
                preview.rememberCustomer(customer);
                // A treatment chosen for one customer says nothing about the next.
                change({
                  customerId,
                  ...(content.customerId &&
                    customerId !== content.customerId && { treatment: null }),
                });
              }}
            />
            {type === 'credit' && (
              <CorrectionCard
                content={content}
                change={change}
                choosesOriginal={origin !== null || content.relatedDocId === null}
              />
            )}
            <DatesCard {...{ content, frozen, change, doubts }} />
            <ContentCards
              editing={{ content, frozen, change, doubts }}
              review={review}
              accounts={preview.accounts}
              sheet={sheet}
              onSheet={setSheet}
            >
              {problems.length > 0 && (
                <View onLayout={event => (problemsTop.current = event.nativeEvent.layout.y)}>
                  <Problems problems={problems} onFix={fix} />
                </View>
              )}
              <QrPreview frozen={frozen} review={review} />
            </ContentCards>
            <RelatedDocuments rows={saved?.related ?? []} />
            <Button
              variant="secondary"
              icon={Eye}
              label={t('draft.previewPdf')}
              disabled={draft.saving}
              onPress={commands.preview}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
