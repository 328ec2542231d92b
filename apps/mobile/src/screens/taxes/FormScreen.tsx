import { taxRoutes } from '@haler/contract/taxes';
import { useTranslation } from 'react-i18next';
import { Card, QueryView, Screen, ValueRow } from '../../components/common';
import { FilingActions } from '../../components/taxes/FilingActions';
import { Filings } from '../../components/taxes/Filings';
import { FormFigures } from '../../components/taxes/FormFigures';
import { NotAdviser } from '../../components/taxes/NotAdviser';
import { Notes } from '../../components/taxes/Notes';
import { useApiQuery, useFormat, useParams } from '../../hooks';
import { useCrowns } from '../../hooks/taxes/useCrowns';

export default function FormScreen() {
  const { t } = useTranslation('taxes');
  const { form, period } = useParams<'TaxForm'>();
  const format = useFormat();
  const crowns = useCrowns();
  const query = useApiQuery(taxRoutes.form, { query: { form, period } });
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {view => (
          <>
            <Card title={view.title} gap="sm">
              <ValueRow label={t('due')} value={format.day(view.deadline)} />
              {view.balance !== null && (
                <ValueRow
                  total
                  label={t(view.balance < 0 ? 'overpaid' : 'toPay')}
                  value={crowns(Math.abs(view.balance))}
                />
              )}
            </Card>
            <Notes notes={view.notes.filter(note => note.tone !== 'info')} />
            <Filings filings={view.filings} />
            <FormFigures view={view} />
            <Notes notes={view.notes.filter(note => note.tone === 'info')} />
            <FilingActions view={view} />
          </>
        )}
      </QueryView>
      <NotAdviser />
    </Screen>
  );
}
