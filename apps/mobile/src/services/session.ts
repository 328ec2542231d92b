import { accountRoutes, me as meSchema, type Me } from '@haler/contract/account';
import { isUiLanguage, UI_LANGUAGES, type UiLanguage } from '@haler/core';
import { findBestLanguageTag } from 'react-native-localize';
import * as z from 'zod';
import { call } from '../api';
import { authorize } from '../api/client';
import { refreshAll } from '../api/query-client';
import { forgetFiles } from '../api/transfer';
import { currentLanguage, showLanguage } from '../i18n';
import { store } from '../store';
import { preferencesChanged } from '../store/slices/preferences';
import { companyChosen, sessionEnded, userLoaded } from '../store/slices/session';
import type { Grant } from '../types/sign-in';
import { clearNotices } from './device/notices';
import { forgetAddress } from './device/page';
import { returningGrant } from './device/provider';
import { readStored, storage, writeStored } from './device/storage';
import { readToken, writeToken } from './device/token';
import { eraseCache, openCache } from './offline/cache';
import { dropWaiting, listWaiting } from './offline/outbox';

const storedSession = z.object({
  me: meSchema,
  companyId: z.string().nullable(),
  preferences: z.object({ hiddenChecklists: z.array(z.string()), notices: z.boolean() }).partial(),
});

let stopStoring = () => {};

function keepStoring() {
  let last = '';
  const save = () => {
    const { session, preferences } = store.getState();
    const text = JSON.stringify({ ...session, preferences });
    if (text !== last) void storage.setItem('session', (last = text));
  };
  stopStoring();
  stopStoring = store.subscribe(save);
  save();
}

async function applyLanguage(language: UiLanguage) {
  await showLanguage(language);
  await writeStored('language', language);
}

const adoptToken = (token: string) =>
  authorize({ token, onRejected: () => void end({ expired: true }) });

async function begin({ token, me }: { token: string; me: Me }) {
  await writeToken(token);
  adoptToken(token);
  await Promise.all([openCache(me.id), applyLanguage(me.uiLanguage)]);
  store.dispatch(userLoaded(me));
  keepStoring();
}

/** Leaves waiting work on the device: it is sent when the same user signs in again. */
async function end(reason: { expired: boolean }) {
  authorize(null);
  stopStoring();
  const erased = eraseCache();
  store.dispatch(sessionEnded(reason));
  await Promise.all([
    erased,
    writeToken(null),
    storage.removeItem('session'),
    forgetFiles(),
    clearNotices(),
  ]);
}

export const signInWith = async (grant: Grant) =>
  begin(await call(accountRoutes.signIn, { body: { ...grant, uiLanguage: currentLanguage() } }));

export const signInToDemo = async (email: string) =>
  begin(await call(accountRoutes.signInToDemo, { body: { email } }));

/** Opens the app as it was left, without waiting for the network. */
export async function restoreSession() {
  const [token, stored, chosen] = await Promise.all([
    readToken(),
    readStored('session', storedSession),
    readStored('language', z.enum(UI_LANGUAGES)),
  ]);
  const language = chosen ?? findBestLanguageTag(UI_LANGUAGES)?.languageTag;
  // Without its texts the app still opens, in English.
  if (isUiLanguage(language)) await showLanguage(language).catch(() => {});

  const grant = returningGrant();
  if (grant) return signInWith(grant);
  if (!token) return;
  adoptToken(token);
  if (!stored) return begin({ token, me: await call(accountRoutes.getMe) });
  await openCache(stored.me.id);
  store.dispatch(userLoaded(stored.me));
  store.dispatch(preferencesChanged(stored.preferences));
  if (stored.companyId) store.dispatch(companyChosen(stored.companyId));
  keepStoring();
}

/** Reloads the user's companies, roles and plans. */
export async function reloadUser(): Promise<Me> {
  const me = await call(accountRoutes.getMe);
  if (store.getState().session.me?.id === me.id) {
    store.dispatch(userLoaded(me));
    if (me.uiLanguage !== currentLanguage()) await applyLanguage(me.uiLanguage);
  }
  return me;
}

export async function changeLanguage(uiLanguage: UiLanguage) {
  if (!store.getState().session.me) return applyLanguage(uiLanguage);
  store.dispatch(userLoaded(await call(accountRoutes.updateMe, { body: { uiLanguage } })));
  await applyLanguage(uiLanguage);
  void refreshAll();
}

/** Clears the device. False when the server could not be told to revoke the token. */
export async function signOut(): Promise<boolean> {
  const userId = store.getState().session.me?.id ?? '';
  const revoked = await call(accountRoutes.signOut).then(
    () => true,
    () => false,
  );
  await Promise.all((await listWaiting(userId)).map(dropWaiting));
  await end({ expired: false });
  forgetAddress();
  return revoked;
}
