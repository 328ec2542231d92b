import { importRoutes, type DataImport } from '@haler/contract/imports';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Column,
  FilterPills,
  PagedList,
  QueryView,
  Screen,
  Skeleton,
} from '../../components/common';
import { ImportQuestions } from '../../components/imports/ImportQuestions';
import { ImportSummary } from '../../components/imports/ImportSummary';
import { NextNumber } from '../../components/imports/NextNumber';
import { RecordRow } from '../../components/imports/RecordRow';
import { confirm, go, useApiAction, useApiQuery, usePagedQuery, useParams } from '../../hooks';

const FILTERS = ['bad', 'toCheck', 'new', 'imported', 'known'] as const;

function Records({ data }: { data: DataImport }) {
  const { t } = useTranslation('imports');
  const counts = { ...data.counts, toCheck: data.toCheck };
  const filters = FILTERS.filter(one => counts[one] > 0);
  const [chosen, choose] = useState<(typeof FILTERS)[number]>();
  const state = filters.find(one => one === chosen) ?? filters[0] ?? 'new';
  const records = usePagedQuery(
    importRoutes.records,
    { params: { importId: data.id }, query: { state } },
    { offline: false, keepPrevious: false },
  );
  const header = (
    <Column gap="md">
      <ImportSummary data={data} />
      {data.nextNumber && <NextNumber number={data.nextNumber} />}
      {data.state === 'preview' && <ImportQuestions data={data} />}
      <FilterPills
        label={t('records')}
        value={state}
        onChange={choose}
        options={filters.map(value => ({
          value,
          label: `${t(`filters.${value}`)} ${counts[value]}`,
        }))}
      />
    </Column>
  );
  return (
    <PagedList
      query={records}
      header={header}
      renderItem={record => <RecordRow record={record} />}
      empty={null}
    />
  );
}

export default function ImportScreen() {
  const { t } = useTranslation(['imports', 'common']);
  const params = { importId: useParams<'Import'>().id };
  const [isBusy, setBusy] = useState(true);
  const query = useApiQuery(importRoutes.get, { params }, { offline: false, every: isBusy && 700 });
  const state = query.data?.state;
  const client = useQueryClient();
  const working = state === 'reading' || state === 'running';
  if (working !== isBusy) setBusy(working);
  // The server works on after its answer, so every list is stale when it has finished.
  useEffect(() => {
    if (state === 'preview' || state === 'done') void client.invalidateQueries();
  }, [state, client]);

  const start = useApiAction(importRoutes.start);
  const retry = useApiAction(importRoutes.choose);
  const discard = useApiAction(importRoutes.discard, { refresh: false });
  async function drop() {
    if (
      state === 'running' &&
      !(await confirm({
        title: t('stop'),
        message: t('stopHint'),
        action: t('stop'),
        destructive: true,
      }))
    )
      return;
    discard.mutate(
      { params },
      {
        onSuccess: () => {
          go.backTo('Imports');
          void client.invalidateQueries();
        },
      },
    );
  }

  function footerOf({ state, counts, version, questions, choices }: DataImport) {
    if (state === 'done')
      return <Button grow label={t('common:done')} onPress={() => go.backTo('Imports')} />;
    const ready =
      state === 'preview' &&
      counts.new > 0 &&
      !(questions.dateOrder && !choices.dateOrder) &&
      !(questions.finalTotals && !choices.finalTotals) &&
      questions.advances.every(one => one.isAnswered);
    return (
      <>
        <Button
          grow
          variant="secondary"
          label={state === 'running' ? t('stop') : t('common:discard')}
          busy={discard.isPending}
          onPress={drop}
        />
        {state === 'preview' && (
          <Button
            grow
            label={t('start', { number: counts.new })}
            disabled={!ready}
            busy={start.isPending}
            onPress={() => start.mutate({ params, body: { version } })}
          />
        )}
      </>
    );
  }

  function bodyOf(data: DataImport) {
    if (data.state === 'running') return <ImportSummary data={data} />;
    if (data.state === 'failed') {
      const action = {
        label: t('common:retry'),
        onPress: () => retry.mutate({ params, body: data.choices }),
      };
      return (
        <Banner tone="bad" title={t('states.failed')} message={t('failedHint')} action={action} />
      );
    }
    if (data.state !== 'reading') return <Records data={data} />;
    return (
      <>
        <Banner title={t('states.reading')} message={t('mayLeave')} />
        <Skeleton />
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      scroll={state !== 'preview' && state !== 'done'}
      footer={query.data && footerOf(query.data)}
    >
      <QueryView query={query}>{bodyOf}</QueryView>
    </Screen>
  );
}
