import { useTranslation } from 'react-i18next';
import { Text } from '../common';

export function NotAdviser() {
  const { t } = useTranslation('common');
  return (
    <Text variant="caption" color="muted">
      {t('notAdviser')}
    </Text>
  );
}
