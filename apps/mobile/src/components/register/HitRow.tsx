import { warningText, type RegisterHit } from '@haler/contract/register';
import { legalFormName } from '@haler/core/register';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks';
import { colors, space } from '../../theme';
import { Column, IconTile, Pill, Row, Tap, Text } from '../common';
import { warningTone } from './RegisterWarnings';

export function HitRow({
  hit,
  busy,
  onPress,
}: {
  hit: RegisterHit;
  busy: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('register');
  const language = useLanguage();
  const number = hit.ico ? `IČO\u00a0${hit.ico}` : hit.number;
  const kind = [legalFormName(hit.legalForm, language), hit.town].filter(Boolean).join(' · ');
  const facts = [kind, number].filter(Boolean).join('\n');
  return (
    <Tap onPress={onPress} aria-busy={busy} style={styles.row}>
      <Row>
        <IconTile icon={Building} size={42} />
        <Column gap="xs" grow>
          <Column gap="none">
            <Text variant="strong">{hit.name || hit.number}</Text>
            <Text variant="small" color="muted">
              {hit.name ? facts : t('search.validNumber')}
            </Text>
          </Column>
          {hit.warnings.map(warning => (
            <Pill
              key={warning.code}
              tone={warningTone(warning)}
              label={warningText(warning, language).title}
            />
          ))}
        </Column>
        {busy ? (
          <ActivityIndicator color={colors.brand} aria-hidden />
        ) : (
          <Plus size={18} color={colors.brand} />
        )}
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
