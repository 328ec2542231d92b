import { eq } from 'drizzle-orm';
import { audit, randomToken, requireFeature, type Scope } from '../../platform';
import { shopSettings } from './tables';

export const webhookPath = (companyId: string) => `/hooks/woocommerce/${companyId}`;

export async function getSettings(scope: Scope) {
  const [row] = await scope.transact(tx =>
    tx.select().from(shopSettings).where(eq(shopSettings.companyId, scope.companyId)),
  );
  return {
    webhookUrl: scope.platform.urls.public + webhookPath(scope.companyId),
    connected: !!row?.sealedSecret,
    automatic: row?.automatic ?? false,
  };
}

const change = (scope: Scope, action: string, set: Partial<typeof shopSettings.$inferInsert>) =>
  scope.transact(async tx => {
    await tx
      .insert(shopSettings)
      .values({ ...set, companyId: scope.companyId })
      .onConflictDoUpdate({ target: shopSettings.companyId, set });
    await audit(scope, action, null);
  });

export async function setRule(scope: Scope, automatic: boolean) {
  if (automatic) requireFeature(scope, 'orders');
  await change(scope, automatic ? 'shop.ruleOn' : 'shop.ruleOff', { automatic });
}

export async function connectShop(scope: Scope) {
  const secret = randomToken();
  await change(scope, 'shop.connected', { sealedSecret: scope.platform.secrets.seal(secret) });
  return { secret };
}

export const disconnectShop = (scope: Scope) =>
  change(scope, 'shop.disconnected', { sealedSecret: null });
