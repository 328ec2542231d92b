import type { DraftContent } from '@haler/contract/documents';
import { recurringRoutes, type RecurringRule } from '@haler/contract/recurring';
import { daysBetween, isDay } from '@haler/core';
import { fillPeriod } from '@haler/core/recurring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { call, go, newId, toast, useAction, useAppForm, useDiscardGuard } from '../../hooks';
import { useDocumentWords } from '../../hooks/documents/useDocumentWords';
import { usePreview } from '../../hooks/documents/usePreview';
import { Banner, Button, Card, QueryView, Screen, Select } from '../common';
import { CustomerPicker } from '../customers/CustomerPicker';
import { ContentCards, type OpenSheet } from '../documents/draft/ContentCards';
import { TimingCard, timingSchema } from './TimingCard';

export type RuleStart = Pick<RecurringRule, 'content' | 'interval' | 'nextDate'> &
  Partial<RecurringRule>;

export function RuleEditor({ rule }: { rule: RuleStart }) {
  const { t } = useTranslation(['recurring', 'documents', 'common']);
  const words = useDocumentWords();
  // Kept from the moment of opening, so that a change made elsewhere is refused and not overwritten.
  const [{ id, version, templateDocId, ...start }] = useState(() => ({
    ...rule,
    id: rule.id ?? newId(),
  }));
  const [content, setContent] = useState(start.content);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const preview = usePreview(id, content);
  const form = useAppForm(timingSchema, {
    interval: start.interval,
    nextDate: start.nextDate,
    endDate: start.endDate ?? '',
    mode: start.mode ?? 'draft',
    dueDays: String(start.content.dueDays ?? ''),
  });
  const leave = useDiscardGuard(form.formState.isDirty || content !== start.content);
  const change = (changes: Partial<DraftContent>) => setContent(now => ({ ...now, ...changes }));
  const [nextDate, interval] = form.watch(['nextDate', 'interval']);

  const saving = useAction(
    async ({ dueDays, endDate, ...timing }: InferType<typeof timingSchema>) => {
      const body = {
        ...timing,
        endDate: endDate || null,
        content: { ...content, dueDays: dueDays ? Number(dueDays) : null },
      };
      if (version === undefined)
        await call(recurringRoutes.create, {
          body: { ...body, id, templateDocId: templateDocId ?? undefined },
        });
      else
        await call(recurringRoutes.update, { params: { ruleId: id }, body: { ...body, version } });
      leave(() => go.backTo('Recurring'));
    },
    { form, success: t('common:saved') },
  );
  const save = form.handleSubmit(values =>
    content.customerId && content.lines.length > 0
      ? saving.mutate(values)
      : toast.error(t('incomplete')),
  );

  return (
    <Screen
      title={t(version === undefined ? 'new' : 'edit')}
      footer={<Button grow label={t('common:save')} busy={saving.isPending} onPress={save} />}
    >
      <QueryView query={preview}>
        {({ frozen, review }) => (
          <>
            <CustomerPicker
              value={content.customerId}
              onChange={(customerId, customer) => {
                preview.rememberCustomer(customer);
                change({ customerId, treatment: null });
              }}
            />
            <TimingCard
              control={form.control}
              usualDueDays={daysBetween(frozen.issueDate, frozen.dueDate ?? frozen.issueDate)}
            />
            <ContentCards
              isTemplate
              // Each invoice takes the rate of its own day.
              editing={{ content, frozen: { ...frozen, exchangeRate: null }, change, doubts: [] }}
              review={review}
              accounts={preview.accounts}
              sheet={sheet}
              onSheet={setSheet}
            >
              {isDay(nextDate) && (
                <Banner
                  message={t('periodHint', {
                    period: fillPeriod('{period}', nextDate, interval, frozen.language),
                    previous: fillPeriod('{previousPeriod}', nextDate, interval, frozen.language),
                  })}
                />
              )}
            </ContentCards>
            <Card>
              <Select
                label={t('documents:fields.language')}
                options={words.languages}
                value={frozen.language}
                onChange={language => change({ language })}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
