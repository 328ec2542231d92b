import { STORES, type StoreName } from '@haler/contract/plans';
import { appStore, appStoreSandbox } from '../../outside/app-store';
import { googleOauth, googlePlay } from '../../outside/google-play';
import type { StoreSubscription } from '../../outside/stores/store';
import { AppError, DAY_MS, type Platform } from '../../platform';
import { storeSettings } from './settings';
import type { Subscription } from './tables';

/**
 * A receipt or a notice only names a subscription. Its state always comes from the store, so
 * neither an old receipt nor a notice out of order can bring a refunded plan back.
 */
export interface Store {
  nameInReceipt(receipt: string): Promise<string | undefined>;
  nameInNotice(body: unknown): Promise<string | undefined>;
  lookUp(reference: string, known?: Subscription): Promise<StoreSubscription>;
}

async function apple({ settings, env, outside, clock }: Platform): Promise<Store> {
  const client = await import('../../outside/app-store/client');
  const { APPLE_ROOT } = await import('../../outside/app-store/signed-data');
  const standIn = settings.STAND_INS ? (await outside.standIn(appStore)).system : null;
  const key = standIn?.key ?? storeSettings(env).apple;
  const root = standIn?.chain.root ?? APPLE_ROOT;
  if (!key) throw new AppError('purchase_invalid');
  async function nameInReceipt(receipt: string) {
    const { environment, originalTransactionId } = await client.readTransaction(receipt, root);
    return `${environment}:${originalTransactionId}`;
  }
  return {
    nameInReceipt,
    async nameInNotice(body) {
      const { signedPayload } = Object(body) as { signedPayload?: unknown };
      const receipt = await client.readNotice(String(signedPayload), root);
      return receipt && nameInReceipt(receipt);
    },
    async lookUp(reference) {
      const [environment, id = ''] = reference.split(':');
      const endpoint = await outside.endpoint(
        environment === 'Sandbox' ? appStoreSandbox : appStore,
      );
      return client.fetchAppStoreSubscription({ endpoint, key, root, now: clock.now() }, id);
    },
  };
}

async function google({ settings, env, outside, clock }: Platform): Promise<Store> {
  const client = await import('../../outside/google-play/client');
  const account = settings.STAND_INS
    ? (await outside.standIn(googleOauth)).system.account
    : storeSettings(env).google;
  if (!account) throw new AppError('purchase_invalid');
  const [api, oauth] = await Promise.all([
    outside.endpoint(googlePlay),
    outside.endpoint(googleOauth),
  ]);
  const asToken = (text = '') => /^\w[\w.-]{0,1999}$|^-[\w.-]{1,1999}$/.exec(text)?.[0];
  return {
    nameInReceipt: async receipt => asToken(receipt),
    nameInNotice: async body => asToken(client.tokenInNotice(body)),
    lookUp: token => client.fetchPlaySubscription({ api, oauth, account, now: clock.now() }, token),
  };
}

const FAKE_MS = 30 * DAY_MS;

/** Its receipt is a product id, a colon and any text. It runs for 30 days and does not renew. */
const fake = async ({ clock }: Platform): Promise<Store> => ({
  nameInReceipt: async receipt => receipt.slice(0, 200),
  nameInNotice: async () => undefined,
  lookUp: async (reference, known) => ({
    productId: reference.split(':')[0] ?? '',
    endsAt: known?.endsAt ?? new Date(clock.now().getTime() + FAKE_MS),
    renews: false,
    isTest: false,
  }),
});

export function availableStores({ settings, env }: Platform): StoreName[] {
  const keys = storeSettings(env);
  return STORES.filter(name => settings.STAND_INS || (name !== 'fake' && keys[name]));
}

export function openStore(platform: Platform, name: StoreName): Promise<Store> {
  if (!availableStores(platform).includes(name)) throw new AppError('purchase_invalid');
  return { apple, google, fake }[name](platform);
}
