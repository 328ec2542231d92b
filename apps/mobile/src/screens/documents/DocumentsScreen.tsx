import FileText from 'lucide-react-native/icons/file-text';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { documentRoutes } from '@haler/contract/documents';
import { DOCUMENT_TYPES, type DocumentType } from '@haler/core/documents';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  FilterPills,
  IconButton,
  OptionSheet,
  PagedList,
  PeriodPill,
  Row,
  Screen,
  SearchField,
  usePeriod,
  WaitingList,
} from '../../components/common';
import { OverdueBanner } from '../../components/delivery/OverdueBanner';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { SummaryCard } from '../../components/documents/SummaryCard';
import {
  go,
  useApiQuery,
  useDebounced,
  useIsCramped,
  useMay,
  usePagedQuery,
  useParams,
} from '../../hooks';
import { ExportButton } from '../../components/exports/ExportButton';
import { useDocumentWords } from '../../hooks/documents/useDocumentWords';

const STATUSES = ['unpaid', 'overdue', 'paid', 'draft'] as const;

export default function DocumentsScreen() {
  const { t } = useTranslation(['documents', 'common']);
  const { typeName } = useDocumentWords();
  const navigation = useNavigation();
  const { status } = useParams<'Documents'>();
  const state = STATUSES.find(one => one === status);
  const setState = (next?: string) => navigation.setParams({ status: next } as never);
  const period = usePeriod();
  const [search, setSearch] = useState('');
  const [type, setType] = useState<DocumentType>();
  const [choosingType, setChoosingType] = useState(false);
  const q = useDebounced(search.trim());
  const scope = { ...period.range, type };
  const documents = usePagedQuery(documentRoutes.list, {
    query: { ...scope, state, q: q || undefined },
  });
  const summary = useApiQuery(
    documentRoutes.summary,
    { query: scope },
    { keepPrevious: true },
  ).data;
  const mayWrite = useMay('write');
  const cramped = useIsCramped();
  const isFiltered = !!(q || state || type) || period.name !== 'all';

  function showAll() {
    setSearch('');
    setType(undefined);
    setState(undefined);
    period.choose('all');
  }

  const header = (
    <>
      <Row gap="sm">
        <Column grow>
          <SearchField
            value={search}
            onChange={setSearch}
            placeholder={t(cramped ? 'common:search' : 'search')}
          />
        </Column>
        <IconButton
          icon={ListFilter}
          tone={type ? 'brand' : undefined}
          filled={!!type}
          label={t('fields.type')}
          onPress={() => setChoosingType(true)}
        />
      </Row>
      <FilterPills
        label={t('filters.label')}
        value={state}
        onChange={setState}
        options={[
          { value: undefined, label: t('common:all') },
          ...STATUSES.map(value => ({ value, label: t(`filters.${value}`) })),
        ]}
      />
      {cramped && <PeriodPill period={period} />}
      {type && (
        <Button
          small
          variant="tinted"
          label={t('filters.only', { type: typeName(type) })}
          onPress={() => setChoosingType(true)}
        />
      )}
      {summary && summary.invoiced.length > 0 && !q && <SummaryCard summary={summary} />}
      {!q && <OverdueBanner />}
      <WaitingList kind="draft" onEdit={({ id }) => go.to('Document', { id })} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      scroll={false}
      headerRight={
        <>
          {!cramped && <PeriodPill period={period} />}
          <ExportButton range={period.range} />
        </>
      }
    >
      <PagedList
        query={documents}
        header={header}
        renderItem={row => <DocumentCard row={row} />}
        empty={
          isFiltered ? (
            <EmptyState
              icon={SearchX}
              title={t('common:nothingFound')}
              hint={t('common:nothingFoundHint')}
              action={{ label: t('filters.clear'), onPress: showAll }}
            />
          ) : (
            <EmptyState
              icon={FileText}
              title={t('empty.title')}
              hint={mayWrite ? t('empty.hint') : undefined}
              action={mayWrite && { label: t('new.invoice'), onPress: () => go.to('NewDocument') }}
            />
          )
        }
      />
      <OptionSheet
        title={t('fields.type')}
        visible={choosingType}
        onClose={() => setChoosingType(false)}
        value={type}
        onChange={setType}
        options={[
          { value: undefined, label: t('filters.allTypes') },
          ...DOCUMENT_TYPES.map(value => ({ value, label: typeName(value) })),
        ]}
      />
    </Screen>
  );
}
