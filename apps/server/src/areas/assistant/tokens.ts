import type { AssistantToken } from '@haler/contract/assistant';
import { roleMay } from '@haler/core';
import { and, eq } from 'drizzle-orm';
import {
  AppError,
  audit,
  found,
  lockKey,
  openScope,
  randomToken,
  requireFeature,
  sha256,
  type Platform,
  type Scope,
} from '../../platform';
import { assistantTokens } from './tables';

const MOST_TOKENS = 20;

const describe = ({
  id,
  name,
  createdAt,
  lastUsedAt,
}: typeof assistantTokens.$inferSelect): AssistantToken => ({
  id,
  name,
  createdAt: createdAt.toISOString(),
  lastUsedAt: lastUsedAt?.toISOString() ?? null,
});

const visibleTo = ({ companyId, actor }: Scope) =>
  and(
    eq(assistantTokens.companyId, companyId),
    roleMay(actor.role, 'manage') ? undefined : eq(assistantTokens.userId, found(actor.userId)),
  );

export async function listTokens(scope: Scope): Promise<AssistantToken[]> {
  const rows = await scope.transact(tx =>
    tx.select().from(assistantTokens).where(visibleTo(scope)).orderBy(assistantTokens.createdAt),
  );
  return rows.map(describe);
}

export function createToken(scope: Scope, name: string) {
  const { companyId, actor, platform } = scope;
  const token = `haler_${randomToken(32)}`;
  return scope.transact(async tx => {
    await lockKey(tx, `assistant:${companyId}`);
    if (
      (await tx.$count(assistantTokens, eq(assistantTokens.companyId, companyId))) >= MOST_TOKENS
    ) {
      throw new AppError('assistant_too_many_tokens', { max: MOST_TOKENS });
    }
    const values = {
      companyId,
      userId: found(actor.userId),
      name,
      tokenHash: sha256(token),
      createdAt: platform.clock.now(),
    };
    const row = found((await tx.insert(assistantTokens).values(values).returning())[0]);
    await audit(scope, 'assistant.connected', row.id, { name });
    return { ...describe(row), token };
  });
}

export function revokeToken(scope: Scope, tokenId: string): Promise<void> {
  return scope.transact(async tx => {
    const [row] = await tx
      .delete(assistantTokens)
      .where(and(visibleTo(scope), eq(assistantTokens.id, tokenId)))
      .returning();
    await audit(scope, 'assistant.revoked', tokenId, { name: found(row).name });
  });
}

/** The token's user in the token's company, with the role and the plan that they have now. */
export async function scopeOfToken(platform: Platform, authorization = ''): Promise<Scope> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1] ?? '';
  const [row] = await platform.db.statement(tx =>
    tx
      .update(assistantTokens)
      .set({ lastUsedAt: platform.clock.now() })
      .where(eq(assistantTokens.tokenHash, sha256(token)))
      .returning(),
  );
  if (!row) throw new AppError('assistant_token_unknown');
  await platform.limits.enforce({
    key: `api:${row.userId}`,
    max: platform.settings.REQUESTS_PER_MINUTE,
    seconds: 60,
  });
  const scope = await openScope(platform, {
    userId: row.userId,
    companyId: row.companyId,
    via: 'assistant',
  });
  requireFeature(scope, 'assistant');
  return scope;
}
