import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import { Children, Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { copyText } from '../../hooks/device/useFiles';
import { useIsCramped, useIsMagnified } from '../../hooks/common/useLayout';
import { colors, radius, space, type Tone } from '../../theme';
import type { Icon } from '../../types/icon';
import { IconTile } from './Badges';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Column, Divider, Row } from './Layout';
import { Tap } from './Tap';
import { TermLabel, type Term } from './Term';
import { Text, type TextColor } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: Icon;
  tone?: Tone;
  /** In place of the icon, such as an `Avatar`. */
  left?: ReactNode;
  /** Grey words at the right. */
  value?: string;
  /** In place of the chevron. Hold a button here only when the row has no `onPress`. */
  right?: ReactNode;
  /** Under the words, such as a pill that has no room at the right. */
  below?: ReactNode;
  /** Cuts the title and the subtitle after two lines each. */
  brief?: boolean;
  destructive?: boolean;
  onPress?: () => unknown;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  left,
  value,
  right,
  below,
  brief,
  destructive,
  onPress,
  testID,
}: ListRowProps) {
  const Box = onPress ? Tap : View;
  const valueBelow = useIsCramped() && value;
  const magnified = useIsMagnified();
  const lines = brief && !magnified ? 2 : undefined;
  return (
    <Box
      {...(onPress && { onPress })}
      testID={testID}
      style={[styles.row, magnified && styles.wrapping]}
    >
      {!magnified && (left ?? (icon && <IconTile icon={icon} tone={destructive ? 'bad' : tone} />))}
      <Column gap="none" grow={!magnified} style={magnified && styles.mostOfRow}>
        <Text variant="strong" numberOfLines={lines} color={destructive ? 'bad' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text numberOfLines={lines} variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {below ? <View style={styles.below}>{below}</View> : null}
        {valueBelow ? (
          <Text variant="small" color="muted">
            {value}
          </Text>
        ) : null}
      </Column>
      {value && !valueBelow ? (
        <Text color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {right === undefined ? onPress && <ChevronRight size={18} color={colors.muted} /> : right}
    </Box>
  );
}

/** Rows in one card with hairlines between them, under a small capital label. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Column gap="sm">
      {label ? (
        <Text variant="badge" color="muted" role="heading" aria-level={2} style={styles.label}>
          {label}
        </Text>
      ) : null}
      <Card style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  term?: Term;
  color?: TextColor;
  /** The grand total: large, in the brand's colour. */
  total?: boolean;
}

const LONGEST_BESIDE = 36;

/** A label at the left and its value at the right, or under it if the value is a sentence. */
export function ValueRow({ label, value, term, color, total }: ValueRowProps) {
  const isProse = value.split('\n').some(line => line.length > LONGEST_BESIDE);
  return (
    <View style={isProse ? styles.prose : styles.pair}>
      <TermLabel term={term}>
        <Text variant={total ? 'heading' : 'body'} color={total ? 'text' : 'muted'}>
          {label}
        </Text>
      </TermLabel>
      <Text
        variant={total ? 'title' : 'strong'}
        color={color ?? (total ? 'brand' : 'text')}
        align={isProse ? 'left' : 'right'}
        selectable
        style={styles.pairValue}
      >
        {value}
      </Text>
    </View>
  );
}

/** A value with a button that copies it, or `copy` when that differs from what is shown. */
export function CopyRow({
  label,
  value,
  copy = value,
  term,
}: {
  label: string;
  value: string;
  copy?: string;
  term?: Term;
}) {
  const { t } = useTranslation();
  return (
    <Row>
      <Column gap="none" grow>
        <TermLabel term={term}>
          <Text variant="small" color="muted">
            {label}
          </Text>
        </TermLabel>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </Column>
      <IconButton
        icon={Copy}
        tone="brand"
        label={t('copyNamed', { name: label })}
        onPress={() => copyText(copy)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
    borderRadius: radius.md,
  },
  below: { marginTop: space.xs },
  // What does not fit beside three quarters of the row goes under it.
  wrapping: { flexWrap: 'wrap', rowGap: space.xs },
  mostOfRow: { flexGrow: 1, flexBasis: '75%' },
  value: { maxWidth: '45%' },
  label: {
    marginTop: space.sm,
    marginLeft: space.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.6,
  },
  group: { gap: 0, paddingVertical: space.xs },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  prose: { alignItems: 'flex-start' },
  pairValue: { flexGrow: 1, maxWidth: '100%' },
});
