import { eq } from 'drizzle-orm';
import { AppError, audit, emit, requirePermission, sqlState, type Scope } from '../../platform';
import { customerDeleting } from './events';
import { getCustomer } from './find-customers';
import { customers } from './tables';

// PostgreSQL 18 gave `on delete restrict` a code of its own.
const STILL_REFERRED_TO = ['23503', '23001'];

export async function deleteCustomer(scope: Scope, customerId: string): Promise<void> {
  requirePermission(scope, 'write');
  try {
    await scope.transact(async tx => {
      await emit(scope, customerDeleting, await getCustomer(scope, customerId));
      await tx.delete(customers).where(eq(customers.id, customerId));
      await audit(scope, 'customer.deleted', customerId);
    });
  } catch (error) {
    throw STILL_REFERRED_TO.includes(sqlState(error) ?? '')
      ? new AppError('customer_in_use')
      : error;
  }
}
