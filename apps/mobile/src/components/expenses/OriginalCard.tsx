import { expenseRoutes } from '@haler/contract/expenses';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { go, useApiQuery } from '../../hooks';
import { colors, radius } from '../../theme';
import { Card, Row, Text } from '../common';

interface Props {
  fileId: string;
  tall?: boolean;
  badge?: ReactNode;
}

/** The stored paper, which opens in full. A file that is no picture shows only the way to it. */
export function OriginalCard({ fileId, tall, badge }: Props) {
  const { t } = useTranslation('expenses');
  const picture = useApiQuery(expenseRoutes.preview, { params: { fileId } });
  return (
    <Card onPress={() => go.to('ExpenseOriginal', { fileId })}>
      {!picture.isError && (
        <View style={[styles.frame, tall && styles.tall]}>
          {picture.data && (
            <Image
              source={{ uri: picture.data.uri }}
              resizeMode="contain"
              aria-label={t('original')}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
      <Row wrap gap="sm" justify="space-between">
        {badge}
        <Row gap="xs">
          <Maximize2 size={14} color={colors.brand} />
          <Text variant="label" color="brand">
            {t('openOriginal')}
          </Text>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 200,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  tall: { height: 480 },
});
