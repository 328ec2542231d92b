import type { RegisterChange, WatchedDetails } from '@haler/contract/register';
import { addressLines } from '@haler/core';
import { VAT_STATUS_NAMES } from '@haler/core/companies';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks';
import { radius, space, tones, type Tone } from '../../theme';
import { Card, Column, Text } from '../common';

const FIELDS = ['name', 'address', 'vatStatus', 'dic'] as const;

const Side = ({ label, value, tone }: { label: string; value: string; tone: Tone }) => (
  <Column gap="none" style={[styles.side, { backgroundColor: tones[tone].tint }]}>
    <Text variant="caption" color={tone}>
      {label}
    </Text>
    <Text variant="strong">{value}</Text>
  </Column>
);

/** Each field that differs, old above new. */
export function ChangedFields({ change: { saved, registered } }: { change: RegisterChange }) {
  const { t } = useTranslation('register');
  const language = useLanguage();
  const words = ({ name, address, vatStatus, dic }: WatchedDetails) => ({
    name,
    address: address && addressLines(address).join(', '),
    vatStatus: vatStatus ? VAT_STATUS_NAMES[vatStatus][language] : null,
    dic,
  });
  return FIELDS.filter(field => field in registered).map(field => (
    <Card key={field} title={t(`fields.${field}`)} gap="sm">
      <Side
        tone="neutral"
        label={t('change.saved')}
        value={words(saved)[field] || t('change.none')}
      />
      <Side
        tone="brand"
        label={t('change.registered')}
        value={words(registered)[field] || t('change.none')}
      />
    </Card>
  ));
}

const styles = StyleSheet.create({ side: { padding: space.md, borderRadius: radius.md } });
