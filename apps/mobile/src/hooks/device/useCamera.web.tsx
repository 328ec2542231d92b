import { chooseInBrowser } from '../../services/device/files.web';
import type { useCamera as onPhone } from './useCamera';

/** A phone's browser opens its camera; a computer's asks for a picture. */
export const useCamera: typeof onPhone = () => ({
  available: true,
  takePhoto: async () =>
    (await chooseInBrowser({ accept: 'image/*', capture: 'environment' }))[0] ?? null,
  viewfinder: null,
});
