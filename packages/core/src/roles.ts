export const ROLES = ['owner', 'member', 'accountant'] as const;
export type Role = (typeof ROLES)[number];

/**
 * `read` looks and exports; `write` makes documents, customers and expenses; `manage` changes
 * settings, credentials, filings and people.
 */
export type Permission = 'read' | 'write' | 'manage';

const PERMISSIONS: Record<Role, readonly Permission[]> = {
  owner: ['read', 'write', 'manage'],
  member: ['read', 'write'],
  accountant: ['read'],
};

export const roleMay = (role: Role, permission: Permission) =>
  PERMISSIONS[role].includes(permission);
