import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useWaiting, useWaitingActions, type WaitingItem } from '../../hooks/common/useOffline';
import { confirm } from '../../utils/feedback';
import { Pill } from './Badges';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  kind?: WaitingItem['kind'];
  /** Opens the item's form, filled from `item.body`. */
  onEdit?: (item: WaitingItem) => void;
  canEdit?: (item: WaitingItem) => boolean;
}

/** The customers or drafts that are only on this device so far. It belongs in a list's header. */
export function WaitingList({ kind, onEdit, canEdit = item => !!item.update }: Props) {
  const { t } = useTranslation();
  const { retry, overwrite, discard } = useWaitingActions();

  async function askToDiscard(item: WaitingItem) {
    const question = {
      title: t('offline.discardTitle'),
      message: t('offline.discardMessage'),
      action: t('discard'),
      destructive: true,
    };
    if (await confirm(question)) discard.mutate(item);
  }

  return useWaiting(kind).map(item => {
    const conflict = item.problem?.code === 'stale_version';
    return (
      <Card key={item.id} gap="xs" testID="waiting-item">
        <Text variant="heading" numberOfLines={3}>
          {item.label}
        </Text>
        {item.problem ? (
          <Pill
            tone="bad"
            icon={TriangleAlert}
            label={t(conflict ? 'offline.conflict' : 'offline.refused')}
          />
        ) : (
          <Pill tone="warning" icon={CloudOff} label={t('offline.waiting')} />
        )}
        {item.problem && (
          <Text variant="small" color="muted">
            {conflict ? t('offline.conflictHint') : item.problem.message}
          </Text>
        )}
        <Row gap="sm" wrap>
          {onEdit && canEdit(item) && (
            <Button small variant="tinted" label={t('edit')} onPress={() => onEdit(item)} />
          )}
          {conflict && (
            <Button
              small
              variant="tinted"
              label={t('offline.keepMine')}
              onPress={() => overwrite.mutate(item)}
            />
          )}
          {item.problem && !conflict && (
            <Button small variant="tinted" label={t('retry')} onPress={() => retry.mutate(item)} />
          )}
          <Button
            small
            variant="secondary"
            label={t(conflict ? 'offline.keepTheirs' : 'discard')}
            onPress={() => askToDiscard(item)}
          />
        </Row>
      </Card>
    );
  });
}
