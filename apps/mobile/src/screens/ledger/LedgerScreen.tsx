import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import ListTree from 'lucide-react-native/icons/list-tree';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Table from 'lucide-react-native/icons/table';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  UpgradeBanner,
} from '../../components/common';
import { BooksOff } from '../../components/ledger/BooksOff';
import { CloseSheet } from '../../components/ledger/CloseSheet';
import { go, useFormat } from '../../hooks';
import { useLedger } from '../../hooks/ledger/useLedger';

const REPORTS = [
  ['profitAndLoss', TrendingUp],
  ['balanceSheet', Scale],
  ['trialBalance', Table],
] as const;

export default function LedgerScreen() {
  const { t } = useTranslation('ledger');
  const format = useFormat();
  const { books, hasPlan, mayWrite, mayManage, say } = useLedger();
  const [closing, setClosing] = useState(false);
  return (
    <Screen title={t('title')}>
      {!hasPlan && <UpgradeBanner feature="ledger" />}
      <QueryView query={books}>
        {({ started, closedThrough }) =>
          started ? (
            <>
              <RowGroup label={t('reports')}>
                {REPORTS.map(([report, icon]) => (
                  <ListRow
                    key={report}
                    icon={icon}
                    title={say(report)}
                    subtitle={t(`about.${report}`)}
                    onPress={() => go.to('LedgerStatement', { report })}
                  />
                ))}
                <ListRow
                  icon={BookOpen}
                  title={say('journal')}
                  subtitle={t('about.journal')}
                  onPress={() => go.to('LedgerJournal')}
                />
              </RowGroup>
              <RowGroup label={t('keeping')}>
                {mayWrite && (
                  <ListRow icon={Plus} title={t('newEntry')} onPress={() => go.to('LedgerEntry')} />
                )}
                {mayWrite && (
                  <ListRow
                    icon={Flag}
                    title={say('opening')}
                    onPress={() => go.to('LedgerEntry', { opening: 'yes' })}
                  />
                )}
                <ListRow icon={ListTree} title={t('chart')} onPress={() => go.to('LedgerChart')} />
                <ListRow
                  icon={Lock}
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
            <BooksOff />
          )
        }
      </QueryView>
      <Banner title={t('byHandTitle')} message={t('byHand')} />
    </Screen>
  );
}
