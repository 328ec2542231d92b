import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';
import { go, useMay } from '../../hooks';
import { Banner } from '../common';

/** An import can move the series on or change its format, and the user must not learn it from an invoice. */
export function NextNumber({ number }: { number: string }) {
  const { t } = useTranslation(['imports', 'documents']);
  const mayManage = useMay('manage');
  return (
    <Banner
      icon={Hash}
      title={t('nextNumber', { number })}
      message={t('nextNumberHint')}
      action={
        mayManage && {
          label: t('documents:series.title'),
          onPress: () => go.link('/settings/series'),
        }
      }
    />
  );
}
