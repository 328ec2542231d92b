import { useTranslation } from 'react-i18next';
import { go } from '../../hooks';
import { useTripRecorder } from '../../hooks/mileage/useTripRecorder';
import { Banner } from '../common';

/** The Overview is always mounted, so this also resumes a recording after a restart. */
export default function RecordingNotice() {
  const { t } = useTranslation('mileage');
  const { recording } = useTripRecorder();
  if (!recording) return null;
  return (
    <Banner
      title={t(recording.stoppedAt ? 'gps.unsaved' : 'gps.recording')}
      action={{ label: t('title'), onPress: () => go.to('Mileage') }}
    />
  );
}
