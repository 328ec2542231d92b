// The browser build's configuration loads this file in plain Node, so it can import no package.

/**
 * The first part of each link that opens in the app. Every other address, such as a public invoice
 * or the sign-in pages, stays in the browser. AndroidManifest.xml repeats this list.
 */
export const APP_SECTIONS = [
  'bank',
  'bot',
  'clients',
  'customers',
  'data-box',
  'documents',
  'expenses',
  'invitations',
  'ledger',
  'mileage',
  'occasional-income',
  'orders',
  'payroll',
  'recurring',
  'register',
  'sales-records',
  'settings',
  'setup',
  'stock',
  'taxes',
  'todos',
];
