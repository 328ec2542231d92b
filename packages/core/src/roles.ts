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

/** The limit that a company, or a user in it, is beyond since a larger plan ended. */
export type Pause = 'companies' | 'members';

/** The owner of a paused company can still remove people and disconnect services. */
export const pauseBlocks = (pause: Pause, permission: Permission): boolean =>
  pause === 'members' ? permission !== 'read' : permission === 'write';

export const memberMay = (
  { role, pausedBy }: { role: Role; pausedBy: Pause | null },
  permission: Permission,
): boolean => roleMay(role, permission) && !(pausedBy && pauseBlocks(pausedBy, permission));
