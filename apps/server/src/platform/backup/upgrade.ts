import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { appliedSteps, migrate, pendingSteps } from '../database/migrate';
import { OperatorError } from '../errors';
import type { Platform } from '../platform';
import { backupsFolder, newBackupPath, writeBackup } from './write-backup';

async function backUpAndMigrate(platform: Platform): Promise<void> {
  const { db, log } = platform;
  if ((await pendingSteps(db)).length === 0 || (await appliedSteps(db)).length === 0)
    return migrate(db);
  const backup = newBackupPath(platform, 'upgrade');
  const missing = await writeBackup(platform, backup);
  if (missing.length > 0) log.error({ missing: missing.length }, 'stored files are missing');
  try {
    await migrate(db);
  } catch (error) {
    // A service manager tries again and again, and a backup for each try would fill the disk.
    const kept = join(backupsFolder(platform), 'upgrade-failed');
    await rm(kept, { recursive: true, force: true });
    await rename(backup, kept);
    throw new OperatorError(
      `The upgrade failed: ${(error as Error).message}\nThe data is as it was, so the earlier version still opens it. A backup is in ${kept}.`,
    );
  }
}

/** One process at a time: a backup taken while another alters the tables would not be whole. */
export const upgrade = (platform: Platform) =>
  platform.db.exclusively('upgrade', () => backUpAndMigrate(platform));
