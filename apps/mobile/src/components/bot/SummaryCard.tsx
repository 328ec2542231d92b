import type { BotCard } from '@haler/contract/bot';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { tones } from '../../theme';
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
        <Row key={i} align="flex-start">
          <Text grow>{label}</Text>
          <Text figures align="right">
            {value}
          </Text>
        </Row>
      ))}
      {card.total && (
        <Row>
          <Text variant="strong" grow>
            {card.total.label}
          </Text>
          <Text variant="strong" color="brand" figures>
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
