import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { Viewfinder } from '../../components/frame/Viewfinder';
import type { LocalFile } from '../../types/files';
import { toast } from '../../utils/feedback';

interface CameraAccess {
  /** False without a camera, or once it has been denied. */
  available: boolean;
  /** Null when the user backs out. */
  takePhoto: () => Promise<LocalFile | null>;
  /** Render this anywhere in the screen. */
  viewfinder: ReactNode;
}

export function useCamera(): CameraAccess {
  const { t } = useTranslation();
  const device = useCameraDevice('back');
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [waiting, setWaiting] = useState<{ resolve: (photo: LocalFile | null) => void }>();

  function finish(photo: LocalFile | null) {
    setWaiting(undefined);
    waiting?.resolve(photo);
  }

  return {
    available: device !== undefined && (hasPermission || canRequestPermission),
    async takePhoto() {
      if (hasPermission || (await requestPermission()))
        return new Promise(resolve => setWaiting({ resolve }));
      toast.error(t('camera.denied'));
      return null;
    },
    viewfinder: waiting && device && <Viewfinder device={device} onDone={finish} />,
  };
}
