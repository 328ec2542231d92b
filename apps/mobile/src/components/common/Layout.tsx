import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useIsCramped } from '../../hooks/common/useLayout';
import { colors, space } from '../../theme';
import { Text } from './Text';

interface BoxProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free room of its parent. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, wrap, style, ...rest }: BoxProps) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? undefined : space[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View {...rest} style={[layout, grow && styles.grow, style]} />;
}

export const Row = ({ style, ...rest }: BoxProps) => (
  <Column align="center" {...rest} style={[styles.row, style]} />
);

/** Equal columns, such as two fields, which stack on a small phone or with large text. */
export function SideBySide({ children }: { children: ReactNode }) {
  if (useIsCramped()) return <Column>{children}</Column>;
  return (
    <Row align="flex-start">
      {Children.map(children, child => child && <View style={styles.grow}>{child}</View>)}
    </Row>
  );
}

export const Divider = () => <View style={styles.divider} />;

/** A heading over part of a screen, with room for a link at its right. */
export function Section({
  title,
  right,
  children,
}: {
  title: string;
  right?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column gap="sm" style={styles.section}>
      <Row>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {right}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.hairline },
  section: { marginTop: space.xs },
});
