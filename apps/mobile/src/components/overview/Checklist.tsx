import X from 'lucide-react-native/icons/x';
import type { Overview } from '@haler/contract/overview';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { go } from '../../hooks';
import { useChecklist } from '../../hooks/overview/useChecklist';
import { translate } from '../../i18n';
import { colors } from '../../theme';
import { Card, Column, IconButton, ListRow, ProgressBar, Row, Text } from '../common';

export function Checklist({ facts }: { facts: Overview['checklist'] }) {
  const { t } = useTranslation('overview');
  const { steps, hidden, hide } = useChecklist(facts);
  const done = steps.filter(step => step.done).length;
  if (hidden || done === steps.length) return null;
  return (
    <Card gap="sm">
      <Row>
        <Column gap="none" grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {t('checklist.title')}
          </Text>
          <Text variant="small" color="muted">
            {t('checklist.progress', { done, total: steps.length })}
          </Text>
        </Column>
        <IconButton icon={X} color={colors.muted} label={t('checklist.hide')} onPress={hide} />
      </Row>
      <ProgressBar label={t('checklist.title')} tone="brand" value={done} max={steps.length} />
      <View>
        {steps
          .filter(step => !step.done)
          .map(({ label, icon, link }) => (
            <ListRow
              key={label}
              icon={icon}
              title={translate(label)}
              onPress={() => go.link(link)}
            />
          ))}
      </View>
    </Card>
  );
}
