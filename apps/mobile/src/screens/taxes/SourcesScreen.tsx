import { taxRoutes } from '@haler/contract/taxes';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ItemCard, PagedList, Screen, ValueRow } from '../../components/common';
import { NotAdviser } from '../../components/taxes/NotAdviser';
import { go, useApiQuery, useFormat, usePagedQuery, useParams } from '../../hooks';
import { useCrowns } from '../../hooks/taxes/useCrowns';

export default function SourcesScreen() {
  const { t } = useTranslation(['taxes', 'common']);
  const { form, period, line } = useParams<'TaxSources'>();
  const format = useFormat();
  const crowns = useCrowns();
  const sources = usePagedQuery(taxRoutes.sources, { query: { form, period, line } });
  const view = useApiQuery(taxRoutes.form, { query: { form, period } }).data;
  const figure = view?.lines.find(({ key }) => key === line);
  const header = (
    <>
      {figure && (
        <Card title={view?.title} gap="sm">
          <ValueRow total label={figure.label} value={crowns(figure.amount)} />
        </Card>
      )}
      <NotAdviser />
    </>
  );
  return (
    <Screen title={t('form.sources')} scroll={false}>
      <PagedList
        query={sources}
        header={header}
        renderItem={({ title, date, amount, vat, link }) => (
          <ItemCard
            title={title}
            amount={crowns(amount)}
            onPress={() => go.link(link)}
            subtitle={[format.day(date), vat !== null && t('form.vat', { vat: crowns(vat) })]
              .filter(Boolean)
              .join(' · ')}
          />
        )}
        empty={
          <EmptyState
            icon={FileText}
            title={t('form.noSources')}
            action={{ label: t('common:goBack'), onPress: go.back }}
          />
        }
      />
    </Screen>
  );
}
