import { companyRoutes, type Company } from '@haler/contract/companies';
import { VAT_BEGINNING, VAT_STATUS_NAMES, type VatChange } from '@haler/core/companies';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, useApiAction, useFormat } from '../../hooks';
import { colors } from '../../theme';
import { Button, Card, IconButton, ListRow, Text, ValueRow } from '../common';
import { VatChangeSheet } from './VatChangeSheet';

/** The VAT status of today, and each change with its date. */
export function VatHistory({ company }: { company: Company }) {
  const { t } = useTranslation(['companies', 'register']);
  const format = useFormat();
  const [changing, setChanging] = useState(false);
  const update = useApiAction(companyRoutes.update);

  async function askToRemove(change: VatChange) {
    const question = {
      title: t('vat.removeTitle'),
      message: t('vat.removeMessage'),
      action: t('accounts.remove'),
      destructive: true,
    };
    const vatHistory = company.vatHistory.filter(one => one.from !== change.from);
    if (await confirm(question)) update.mutate({ body: { version: company.version, vatHistory } });
  }

  return (
    <Card title={t('register:fields.vatStatus')}>
      <ValueRow
        label={t('vat.today')}
        term="vatPayer"
        color="brand"
        value={VAT_STATUS_NAMES[company.vatStatus][format.language]}
      />
      {[...company.vatHistory].reverse().map(change => {
        const name = VAT_STATUS_NAMES[change.status][format.language];
        const since =
          change.from === VAT_BEGINNING
            ? t('vat.fromStart')
            : t('vat.from', { date: format.day(change.from) });
        const remove = (
          <IconButton
            icon={Trash}
            color={colors.muted}
            label={t('vat.remove', { name: `${name}, ${since}` })}
            onPress={() => askToRemove(change)}
          />
        );
        return (
          <ListRow
            key={change.from}
            icon={CalendarClock}
            title={name}
            subtitle={since}
            right={remove}
          />
        );
      })}
      <Button variant="tinted" label={t('vat.change')} onPress={() => setChanging(true)} />
      <Text variant="caption" color="muted">
        {t('vat.historyHint')}
      </Text>
      {changing && <VatChangeSheet company={company} onClose={() => setChanging(false)} />}
    </Card>
  );
}
