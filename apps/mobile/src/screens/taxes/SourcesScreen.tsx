import { taxRoutes } from '@haler/contract/taxes';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { EmptyState, ItemCard, PagedList, Screen } from '../../components/common';
import { NotAdviser } from '../../components/taxes/NotAdviser';
import { go, useFormat, usePagedQuery, useParams } from '../../hooks';
import { useCrowns } from '../../hooks/taxes/useCrowns';

export default function SourcesScreen() {
  const { t } = useTranslation(['taxes', 'common']);
  const { form, period, line } = useParams<'TaxSources'>();
  const format = useFormat();
  const crowns = useCrowns();
  const sources = usePagedQuery(taxRoutes.sources, { query: { form, period, line } });
  return (
    <Screen title={t('form.sources')} scroll={false}>
      <PagedList
        query={sources}
        header={<NotAdviser />}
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
        empty={<EmptyState icon={FileText} title={t('common:nothingFound')} />}
      />
    </Screen>
  );
}
