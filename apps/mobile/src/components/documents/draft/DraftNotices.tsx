import Repeat from 'lucide-react-native/icons/repeat';
import type { DraftOrigin } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Card, Row, Text } from '../../common';

interface Props {
  origin: DraftOrigin | null;
  isEmpty: boolean;
  conflict: { keepMine: () => void; keepTheirs: () => void } | null;
}

/** Above the form: the sentence that it came from, and what the user must know first. */
export function DraftNotices({ origin, isEmpty, conflict }: Props) {
  const { t } = useTranslation(['documents', 'common']);
  return (
    <>
      {conflict && (
        <Card tone="warning" gap="xs" title={t('common:offline.conflict')}>
          <Text variant="small">{t('draft.conflict')}</Text>
          <Row gap="sm" wrap>
            <Button small label={t('common:offline.keepMine')} onPress={conflict.keepMine} />
            <Button
              small
              variant="secondary"
              label={t('common:offline.keepTheirs')}
              onPress={conflict.keepTheirs}
            />
          </Row>
        </Card>
      )}
      {origin && (
        <Text color="muted" selectable style={styles.sentence}>
          {t('draft.sentence', { sentence: origin.sentence })}
        </Text>
      )}
      {origin && !origin.understood && isEmpty && (
        <Banner tone="warning" message={t('draft.notUnderstood')} />
      )}
      {origin?.recurring && <Banner icon={Repeat} message={t('draft.repeatsLater')} />}
    </>
  );
}

const styles = StyleSheet.create({ sentence: { fontStyle: 'italic' } });
