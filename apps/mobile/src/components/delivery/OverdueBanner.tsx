import { deliveryRoutes } from '@haler/contract/delivery';
import { documentRoutes } from '@haler/contract/documents';
import { sumBy } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { confirm, toast, useApiAction, useApiQuery, useMay, useServerInfo } from '../../hooks';
import { Banner } from '../common';

/** Counts the whole company whatever the list shows, since that is whom "Remind all" writes to. */
export function OverdueBanner() {
  const { t } = useTranslation('delivery');
  const summary = useApiQuery(documentRoutes.summary, { query: {} }).data;
  const remindAll = useApiAction(deliveryRoutes.remindAll);
  const canSendMail = useServerInfo().data?.canSendMail;
  const mayWrite = useMay('write');
  const count = sumBy(summary?.overdue ?? [], one => one.count);
  if (count === 0) return null;

  async function ask() {
    if (
      !(await confirm({
        title: t('overdue.ask'),
        message: t('overdue.askHint'),
        action: t('overdue.send'),
      }))
    )
      return;
    remindAll.mutate(
      {},
      {
        onSuccess(result) {
          const outcomes = (['queued', 'remindedToday', 'withoutEmail'] as const).filter(
            key => result[key] > 0,
          );
          const message = outcomes
            .map(key => t(`overdue.${key}`, { number: result[key] }))
            .join(' ');
          if (message) toast[result.queued > 0 ? 'success' : 'info'](message);
        },
      },
    );
  }

  return (
    <Banner
      tone="bad"
      title={t('overdue.title', { count })}
      action={
        mayWrite &&
        canSendMail && { label: t('overdue.remindAll'), busy: remindAll.isPending, onPress: ask }
      }
    />
  );
}
