import {
  documentRoutes,
  draftContent,
  repeatedContent,
  type DocumentDetail,
} from '@haler/contract/documents';
import { dayParts, type Day } from '@haler/core';
import { nextOccurrence } from '@haler/core/recurring';
import { useTranslation } from 'react-i18next';
import { Pending, Screen } from '../../components/common';
import { RuleEditor, type RuleStart } from '../../components/recurring/RuleEditor';
import { useApiQuery, useParams, useToday } from '../../hooks';

/** The document is the first of the row, so the rule starts with the next one still to come. */
function ruleFrom(source: DocumentDetail, today: Day): RuleStart {
  const { id, origin, issueDate } = source;
  const interval = origin?.recurring ?? 'monthly';
  let nextDate = issueDate;
  do nextDate = nextOccurrence(nextDate, interval, dayParts(issueDate).date);
  while (nextDate <= today);
  return { templateDocId: id, interval, nextDate, content: repeatedContent(source) };
}

export default function NewRuleScreen() {
  const { t } = useTranslation('recurring');
  const today = useToday();
  const { from = '' } = useParams<'NewRule'>();
  const source = useApiQuery(
    documentRoutes.get,
    { params: { documentId: from } },
    { enabled: from !== '' },
  );
  if (!from)
    return (
      <RuleEditor
        rule={{
          content: draftContent.parse({}),
          interval: 'monthly',
          nextDate: nextOccurrence(today, 'monthly', 1),
        }}
      />
    );
  if (source.data) return <RuleEditor rule={ruleFrom(source.data, today)} />;
  return (
    <Screen title={t('new')}>
      <Pending query={source} />
    </Screen>
  );
}
