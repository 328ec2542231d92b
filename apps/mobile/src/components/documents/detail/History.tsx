import type { DocumentDetail, HistoryKind } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat, useMe } from '../../../hooks';
import type { Tone } from '../../../theme';
import { Card, Column, Dot, Row, Text } from '../../common';

const TONES: Partial<Record<HistoryKind, Tone>> = {
  payment: 'good',
  sendFailed: 'bad',
  issued: 'brand',
  sent: 'brand',
  reminded: 'warning',
};

export function History({ document: { history, currency } }: { document: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const me = useMe();
  if (history.length === 0) return null;
  return (
    <Card title={t('detail.history')}>
      {history.map(({ id, kind, at, by, amount, detail }) => (
        <Row key={id} align="flex-start">
          <View style={styles.dot}>
            <Dot tone={TONES[kind] ?? 'neutral'} />
          </View>
          <Column gap="none" grow>
            <Text>
              {[t(`history.${kind}`), amount !== null && format.money(amount, currency), detail]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Text variant="caption" color="muted">
              {[format.dateTime(at), by !== me.email && by].filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ dot: { height: 20, justifyContent: 'center' } });
