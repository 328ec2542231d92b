import type { Body } from '@haler/contract';
import type { mileageRoutes } from '@haler/contract/mileage';
import { claimantsFor } from '@haler/core/mileage';
import { and, eq } from 'drizzle-orm';
import { audit, found, invalidField, lockKey, requireVersion, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { vehicles } from './tables';

export const listVehicles = (scope: Scope) =>
  scope.transact(tx =>
    tx
      .select()
      .from(vehicles)
      .where(and(eq(vehicles.companyId, scope.companyId), eq(vehicles.removed, false)))
      .orderBy(vehicles.createdAt),
  );

export const saveVehicle = (
  scope: Scope,
  id: string,
  { version, ...fields }: Body<typeof mileageRoutes.saveVehicle>,
) =>
  scope.transact(async tx => {
    if (!claimantsFor((await getCompany(scope)).taxRegime).includes(fields.claimant))
      throw invalidField('claimant', 'claimant_not_possible');
    await lockKey(tx, `vehicle:${id}`);
    const [saved] = await tx.select().from(vehicles).where(eq(vehicles.id, id));
    if (saved && version === undefined) return saved;
    if (version !== undefined) requireVersion(found(saved), version);
    const [row] = saved
      ? await tx
          .update(vehicles)
          .set({ ...fields, version: saved.version + 1 })
          .where(eq(vehicles.id, id))
          .returning()
      : await tx
          .insert(vehicles)
          .values({ ...fields, id, companyId: scope.companyId })
          .onConflictDoNothing()
          .returning();
    await audit(scope, 'vehicle.saved', id);
    return found(row);
  });

export const removeVehicle = (scope: Scope, id: string) =>
  scope.transact(async tx => {
    found(
      (await tx.update(vehicles).set({ removed: true }).where(eq(vehicles.id, id)).returning())[0],
    );
    await audit(scope, 'vehicle.removed', id);
  });
