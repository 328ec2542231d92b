interface Account {
  currency: string;
  isDefault: boolean;
}

/** The account that a document in this currency asks to be paid to: its own, else the CZK one. */
export function accountFor<A extends Account>(accounts: readonly A[], currency: string): A | null {
  const defaults = accounts.filter(account => account.isDefault);
  return (
    defaults.find(account => account.currency === currency) ??
    defaults.find(account => account.currency === 'CZK') ??
    defaults[0] ??
    null
  );
}
