import i18next from 'i18next';
import { confirm, describeError, hasCode } from '..';

/** Tries a change, and again with the user's leave if it takes stock below zero. Null if they decline. */
export async function askingBelowZero<Value>(
  attempt: (allowed: boolean) => Promise<Value>,
): Promise<Value | null> {
  try {
    return await attempt(false);
  } catch (error) {
    if (!hasCode(error, 'stock_shortfall')) throw error;
    const agreed = await confirm({
      title: i18next.t('stock:belowZero'),
      message: describeError(error),
      action: i18next.t('stock:goBelowZero'),
    });
    return agreed ? attempt(true) : null;
  }
}
