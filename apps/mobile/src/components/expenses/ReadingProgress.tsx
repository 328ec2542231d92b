import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { LocalFile } from '../../hooks';
import { colors, radius } from '../../theme';
import { Card, ProgressBar, Text } from '../common';

const TICK_MS = 150;
/** Where the bar heads during each step. Neither reports its progress, so it only ever gets nearer. */
const GOALS = { uploading: 35, reading: 97 };

export function ReadingProgress({ step, file }: { step: keyof typeof GOALS; file: LocalFile }) {
  const { t } = useTranslation('expenses');
  const [done, setDone] = useState(5);
  useEffect(() => {
    const timer = setInterval(
      () => setDone(before => before + (GOALS[step] - before) / 14),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [step]);
  return (
    <Card>
      {/^image\/(jpeg|png|webp)/.test(file.type) && (
        <Image
          source={{ uri: file.uri }}
          resizeMode="contain"
          aria-label={file.name}
          style={styles.picture}
        />
      )}
      <Text variant="heading" aria-live="polite">
        {t(step)}
      </Text>
      <ProgressBar label={t(step)} value={Math.round(done)} max={100} tone="brand" />
      <Text variant="small" color="muted">
        {t('readingHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: 320, borderRadius: radius.md, backgroundColor: colors.field },
});
