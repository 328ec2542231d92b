import { lockKey, requirePermission, type Scope, type Tx } from '../../platform';

/** Changes and runs of a company's rules take turns, so that the plan's limit holds in a race. */
export const changeRules = <T>(scope: Scope, work: (tx: Tx) => Promise<T>) =>
  scope.transact(async tx => {
    requirePermission(scope, 'write');
    await lockKey(tx, `recurring:${scope.companyId}`);
    return work(tx);
  });
