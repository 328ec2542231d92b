import { taxRoutes } from '@haler/contract/taxes';
import { yearOf } from '@haler/core';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, QueryView, RowGroup, Screen, Segmented } from '../../components/common';
import { PayrollDates } from '../../components/payroll/PayrollDates';
import { Calendar } from '../../components/taxes/Calendar';
import { FlatCard } from '../../components/taxes/FlatCard';
import { NotAdviser } from '../../components/taxes/NotAdviser';
import { Notes } from '../../components/taxes/Notes';
import { go, useApiQuery, useMay, useToday } from '../../hooks';

export default function TaxesScreen() {
  const { t } = useTranslation(['taxes', 'salesRecords']);
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const query = useApiQuery(taxRoutes.year, { query: { year } });
  const mayWrite = useMay('write');

  return (
    <Screen title={t('title')}>
      <Segmented
        value={year}
        onChange={setYear}
        options={[thisYear - 2, thisYear - 1, thisYear].map(value => ({
          value,
          label: String(value),
        }))}
      />
      <QueryView query={query}>
        {({ notes, flat, events, forms }) => (
          <>
            <Notes notes={notes} />
            {flat && <FlatCard flat={flat} />}
            <Calendar key={year} events={events} />
            {year === thisYear && <PayrollDates />}
            {forms.length > 0 && (
              <RowGroup label={t('forms')}>
                {forms.map(({ form, period, title, changed }) => (
                  <ListRow
                    key={title}
                    icon={FileText}
                    tone={changed ? 'warning' : undefined}
                    title={title}
                    subtitle={
                      changed
                        ? t('changed')
                        : flat && form === 'incomeTax'
                          ? t('flat.noReturn')
                          : null
                    }
                    onPress={() => go.to('TaxForm', { form, period })}
                  />
                ))}
              </RowGroup>
            )}
          </>
        )}
      </QueryView>
      <RowGroup>
        {mayWrite && (
          <ListRow
            icon={UserCog}
            title={t('profile.ofYear', { year })}
            onPress={() => go.to('TaxProfile', { year: String(year) })}
          />
        )}
        <ListRow
          icon={Receipt}
          title={t('salesRecords:title')}
          onPress={() => go.to('SalesRecords')}
        />
      </RowGroup>
      <NotAdviser />
    </Screen>
  );
}
