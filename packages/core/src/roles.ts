export const ROLES = ['owner', 'member', 'accountant'] as const;
export type Role = (typeof ROLES)[number];

/**
 * `read` looks and exports; `write` makes documents, customers and expenses; `manage` changes
 * settings, credentials, filings and people; `readPay` sees what employees earn.
 */
export type Permission = 'read' | 'write' | 'manage' | 'readPay';

const PERMISSIONS: Record<Role, readonly Permission[]> = {
  owner: ['read', 'write', 'manage', 'readPay'],
  member: ['read', 'write'],
  accountant: ['read', 'readPay'],
};

export const roleMay = (role: Role, permission: Permission) =>
  PERMISSIONS[role].includes(permission);
