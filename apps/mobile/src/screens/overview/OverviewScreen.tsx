import FilePlus from 'lucide-react-native/icons/file-plus';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Appear,
  Banner,
  Card,
  EmptyState,
  QueryView,
  Screen,
  Skeleton,
  Text,
  WaitingList,
} from '../../components/common';
import { CrashGuard } from '../../components/frame/CrashGuard';
import { Checklist } from '../../components/overview/Checklist';
import { FigureTiles } from '../../components/overview/FigureTiles';
import { LimitMeters } from '../../components/overview/LimitMeters';
import { SentenceCard } from '../../components/overview/SentenceCard';
import { TodoBell, TodoSection } from '../../components/overview/Todos';
import { go, useCompany, useFormat, useMay, useMe, useToday } from '../../hooks';
import { useOverview } from '../../hooks/overview/useOverview';
import { useEntries } from '../../navigation/entries';
import { componentOf } from '../../navigation/scene';

export default function OverviewScreen() {
  const { t } = useTranslation(['overview', 'common']);
  const format = useFormat();
  const me = useMe();
  const company = useCompany();
  const mayWrite = useMay('write');
  const overview = useOverview();
  const cards = useEntries('overview');
  const month = format.month(useToday());
  const name = me.name?.split(' ')[0];
  const title = name ? t('hello', { name }) : t('helloNameless');
  const subtitle = me.companies.length > 1 || !mayWrite ? company.name : t('month', { month });

  const started = overview.data?.checklist.hasIssuedDocument;
  const checklist = overview.data && company.role === 'owner' && (
    <Checklist facts={overview.data.checklist} />
  );

  return (
    <Screen title={title} subtitle={subtitle} headerRight={<TodoBell />}>
      {mayWrite ? (
        <Appear>
          <SentenceCard />
        </Appear>
      ) : (
        <Banner
          message={t(company.pausedBy ? 'common:noAccess.paused' : 'common:noAccess.readOnly')}
        />
      )}
      <WaitingList
        onEdit={({ kind, id }) =>
          go.link(kind === 'draft' ? `/documents/${id}` : `/customers/${id}/edit`)
        }
      />
      <QueryView query={overview} skeleton={<Skeleton cards={1} />}>
        {figures => (
          <Appear order={1}>
            {started || !mayWrite ? (
              <FigureTiles figures={figures} />
            ) : (
              <Card>
                <EmptyState
                  compact
                  icon={FilePlus}
                  title={t('first.title')}
                  hint={t('first.hint')}
                  action={{ label: t('first.action'), onPress: () => go.link('/documents/new') }}
                />
              </Card>
            )}
          </Appear>
        )}
      </QueryView>
      <TodoSection />
      {!started && checklist}
      {overview.data && <LimitMeters figures={overview.data} />}
      {cards.map(({ load }, index) => {
        const AreaCard = componentOf(load);
        return (
          <CrashGuard key={index} quiet>
            <Suspense>
              <AreaCard />
            </Suspense>
          </CrashGuard>
        );
      })}

      {started && checklist}
      <Text variant="caption" color="muted" align="center">
        {t('common:notAdviser')}
      </Text>
    </Screen>
  );
}
