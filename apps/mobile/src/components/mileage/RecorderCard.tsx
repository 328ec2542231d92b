import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { confirm, go, useAction, useFormat, useOnline } from '../../hooks';
import { recordedKm } from '../../hooks/mileage/useTripForm';
import { useTripRecorder } from '../../hooks/mileage/useTripRecorder';
import { Button, Card, Text } from '../common';

export function RecorderCard() {
  const { t } = useTranslation(['mileage', 'common']);
  const format = useFormat();
  const online = useOnline();
  const { ready, denied, recording, start, stop, clear } = useTripRecorder();
  const starting = useAction(start, { refresh: false });
  const review = () => go.to('TripForm', { recorded: 'yes' });
  const byHand = (
    <Button
      variant={denied ? 'primary' : 'tinted'}
      icon={Plus}
      label={t('trip.add')}
      onPress={() => go.to('TripForm')}
    />
  );

  if (!recording) {
    return (
      <Card gap="sm">
        {ready && !denied && (
          <Button
            icon={Navigation}
            label={t('gps.start')}
            busy={starting.isPending}
            onPress={() => starting.mutate()}
          />
        )}
        {byHand}
        {denied && (
          <Text variant="small" color="muted">
            {t('gps.denied')}
          </Text>
        )}
      </Card>
    );
  }

  const isRunning = recording.stoppedAt === null;
  const finish = () => {
    stop();
    if (online) review();
  };
  const discard = async () =>
    (await confirm({
      title: t('gps.discard'),
      message: t('common:offline.discardMessage'),
      action: t('common:discard'),
      destructive: true,
    })) && clear();
  const note = !isRunning
    ? 'gps.kept'
    : denied
      ? 'gps.denied'
      : !recording.track.last
        ? 'gps.waiting'
        : Platform.OS === 'web'
          ? 'gps.keepOpen'
          : null;
  return (
    <Card gap="sm" title={t(isRunning ? 'gps.recording' : 'gps.unsaved')}>
      <Text variant="figure" figures testID="recorded">
        {t('km', { km: format.decimal(recordedKm(recording)) })}
      </Text>
      {note && (
        <Text variant="small" color="muted">
          {t(note)}
        </Text>
      )}
      <Button
        label={t(isRunning ? 'gps.stop' : 'gps.review')}
        onPress={isRunning ? finish : review}
      />
      <Button variant="plain" label={t('common:discard')} onPress={discard} />
    </Card>
  );
}
