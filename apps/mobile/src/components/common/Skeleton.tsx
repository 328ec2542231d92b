import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Card } from './Card';
import { Pulse } from './Pulse';

export function Skeleton({ cards = 3 }: { cards?: number }) {
  const { t } = useTranslation();
  return (
    <Pulse accessible role="progressbar" aria-label={t('loading')} style={styles.cards}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          {(['55%', '80%', '35%'] as const).map(width => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Pulse>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  line: { height: 14, borderRadius: radius.sm, backgroundColor: colors.hairline },
});
