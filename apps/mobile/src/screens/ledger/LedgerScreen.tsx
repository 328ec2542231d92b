import { ledgerRoutes } from '@haler/contract/ledger';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  UpgradeBanner,
} from '../../components/common';
import { CloseSheet } from '../../components/ledger/CloseSheet';
import { go, useApiAction, useFormat } from '../../hooks';
import { useLedger } from '../../hooks/ledger/useLedger';

export default function LedgerScreen() {
  const { t } = useTranslation('ledger');
  const format = useFormat();
  const { books, hasPlan, mayWrite, mayManage, say } = useLedger();
  const [closing, setClosing] = useState(false);
  const start = useApiAction(ledgerRoutes.start);
  return (
    <Screen title={t('title')}>
      {!hasPlan && <UpgradeBanner feature="ledger" />}
      <QueryView query={books}>
        {({ started, closedThrough }) =>
          started ? (
            <>
              <RowGroup label={t('reports')}>
                {(['profitAndLoss', 'balanceSheet', 'trialBalance'] as const).map(report => (
                  <ListRow
                    key={report}
                    title={say(report)}
                    onPress={() => go.to('LedgerStatement', { report })}
                  />
                ))}
                <ListRow title={say('journal')} onPress={() => go.to('LedgerJournal')} />
              </RowGroup>
              <RowGroup>
                {mayWrite && <ListRow title={t('newEntry')} onPress={() => go.to('LedgerEntry')} />}
                {mayWrite && (
                  <ListRow
                    title={say('opening')}
                    onPress={() => go.to('LedgerEntry', { opening: 'yes' })}
                  />
                )}
                <ListRow title={t('chart')} onPress={() => go.to('LedgerChart')} />
                <ListRow
                  title={t('close')}
                  subtitle={
                    closedThrough
                      ? t('closedThrough', { date: format.day(closedThrough) })
                      : t('nothingClosed')
                  }
                  onPress={mayManage ? () => setClosing(true) : undefined}
                />
              </RowGroup>
              {closing && (
                <CloseSheet closedThrough={closedThrough} onClose={() => setClosing(false)} />
              )}
            </>
          ) : (
            <EmptyState
              icon={BookOpen}
              title={t('off')}
              hint={t('offHint')}
              action={
                mayManage && {
                  label: t('start'),
                  busy: start.isPending,
                  onPress: () => start.mutate({}),
                }
              }
            />
          )
        }
      </QueryView>
      <Banner title={t('byHandTitle')} message={t('byHand')} />
    </Screen>
  );
}
