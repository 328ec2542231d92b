import type { ServerInfo } from '@haler/contract/account';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '../../i18n';
import { askProvider } from '../../services/device/provider';
import { changeLanguage, signInToDemo, signInWith, signOut } from '../../services/session';
import { useAppState } from '../../store';
import { confirm, toast } from '../../utils/feedback';
import { useAction } from '../common/useAction';
import { useAllWaiting } from '../common/useOffline';

export const useChangeLanguage = () => useAction(changeLanguage, { refresh: false });

export const useSessionExpired = () => useAppState(state => state.session.expired);

/** The sign-in screen shows these failures itself. */
const onScreen = { refresh: false, onError: () => true };

export const useProviderSignIn = () =>
  useAction(async (provider: ServerInfo['signIn']) => {
    const grant = await askProvider(provider, currentLanguage());
    if (grant) await signInWith(grant);
  }, onScreen);

export const useDemoSignIn = () => useAction(signInToDemo, onScreen);

/** Asks first, and says so when work that has not been sent would be lost. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const waiting = useAllWaiting()?.length ?? 0;
  return useAction(
    async () => {
      const message =
        waiting > 0 ? t('signOut.waiting', { number: waiting }) : t('signOut.message');
      if (
        !(await confirm({
          title: t('signOut.title'),
          message,
          action: t('signOut.action'),
          destructive: true,
        }))
      )
        return;
      if (!(await signOut())) toast.info(t('signOut.notRevoked'));
    },
    { refresh: false },
  );
}
