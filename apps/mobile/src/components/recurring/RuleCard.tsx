import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { companyRoutes } from '@haler/contract/companies';
import { recurringRoutes, type RecurringRule } from '@haler/contract/recurring';
import { useTranslation } from 'react-i18next';
import { confirm, go, useApiAction, useApiQuery, useFormat, useMay } from '../../hooks';
import { ItemCard, Pill } from '../common';

export function RuleCard({ rule }: { rule: RecurringRule }) {
  const { t } = useTranslation(['recurring', 'common']);
  const format = useFormat();
  const mayWrite = useMay('write');
  const update = useApiAction(recurringRoutes.update);
  const remove = useApiAction(recurringRoutes.remove);
  const { id, active, version } = rule;
  const company = useApiQuery(companyRoutes.get).data;
  const { priceMode } = rule.content;
  const addsVat =
    company?.vatPayer && (priceMode ? priceMode === 'net' : !company.pricesIncludeVat);
  const amount = format.money(rule.amount, rule.currency);
  const params = { ruleId: id };

  async function askToDelete() {
    const question = {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      action: t('common:delete'),
      destructive: true,
    };
    if (await confirm(question)) remove.mutate({ params });
  }

  const details = [
    t(`intervals.${rule.interval}`),
    active && t('next', { day: format.shortDay(rule.nextDate) }),
    t(`modesShort.${rule.mode}`),
  ];
  return (
    <ItemCard
      testID="rule-card"
      title={rule.customerName ?? rule.content.lines[0]?.text ?? ''}
      subtitle={details.filter(Boolean).join(' · ')}
      amount={addsVat ? t('beforeVat', { amount }) : amount}
      badge={
        <Pill
          filled={active}
          tone={active ? 'good' : 'neutral'}
          label={t(active ? 'active' : 'paused')}
        />
      }
      onPress={mayWrite ? () => go.to('Rule', { id }) : undefined}
      actions={[
        mayWrite && {
          label: t(active ? 'pause' : 'resume'),
          icon: active ? Pause : Play,
          onPress: () => update.mutate({ params, body: { version, active: !active } }),
        },
        mayWrite && {
          label: t('common:delete'),
          icon: Trash,
          destructive: true,
          onPress: askToDelete,
        },
      ]}
    />
  );
}
