import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';

export default function OverviewScreen() {
  const { t } = useTranslation('overview');
  return <Screen title={t('title')} />;
}
