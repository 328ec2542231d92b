import type { BotCard } from '@haler/contract/bot';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { space, tones } from '../../theme';
import { Column, Divider, Pill, Row, Text } from '../common';

export function SummaryCard({ card, waiting }: { card: BotCard; waiting: boolean }) {
  return (
    <>
      <Column gap="xs">
        <Row gap="sm">
          <Text variant="strong" grow>
            {card.title}
          </Text>
          {card.badge && <Pill {...card.badge} />}
        </Row>
        {card.subtitle ? (
          <Text variant="small" color="muted">
            {card.subtitle}
          </Text>
        ) : null}
      </Column>
      <Divider />
      {card.rows.map(({ label, value }, i) => (
        <Row key={i} align="flex-start" gap="none" wrap style={styles.pair}>
          <Text style={styles.label}>{label}</Text>
          <Text figures align="right" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
      {card.total && (
        <Row gap="none" wrap style={styles.pair}>
          <Text variant="strong" style={styles.label}>
            {card.total.label}
          </Text>
          <Text variant="strong" color="brand" figures style={styles.value}>
            {card.total.value}
          </Text>
        </Row>
      )}
      {card.warnings.map(warning => (
        <Row key={warning} gap="sm" align="flex-start">
          <TriangleAlert size={16} color={tones.warning.ink} />
          <Text variant="small" color="warning" grow>
            {warning}
          </Text>
        </Row>
      ))}
      {waiting && (
        <Text variant="small" color="muted">
          {card.footer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { columnGap: space.md },
  label: { flexGrow: 1, flexBasis: '50%' },
  value: { marginLeft: 'auto' },
});
