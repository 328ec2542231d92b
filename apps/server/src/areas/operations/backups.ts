import { readdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { OperatorError, UsageError, defineJob, type Command } from '../../platform';
import { restoreBackup } from '../../platform/backup/restore-backup';
import { backupsFolder, newBackupPath, writeBackup } from '../../platform/backup/write-backup';

const KEPT_DAILY = 7;

export const backupCommand: Command = {
  async run({ platform, args: [folder], cwd, print }) {
    const target = folder ? resolve(cwd, folder) : resolve(newBackupPath(platform, 'manual'));
    const missing = await writeBackup(platform, target);
    print(target);
    if (missing.length > 0)
      throw new OperatorError(
        `The backup lacks stored files that could not be found:\n${missing.join('\n')}`,
      );
  },
};

export const restoreCommand: Command = {
  async run({ platform, args: [folder], cwd, print }) {
    if (!folder) throw new UsageError();
    await restoreBackup(platform, resolve(cwd, folder));
    print('Restored. Check it with: haler verify');
  },
};

/** A PostgreSQL server has backups of its own, so there this runs only once BACKUP_DIR is set. */
export const dailyBackup = defineJob({
  name: 'daily-backup',
  schedule: { dailyAtHour: 2 },
  slow: true,
  async run(platform) {
    if (!platform.settings.DAILY_BACKUP || !(platform.db.embedded || platform.settings.BACKUP_DIR))
      return;
    const missing = await writeBackup(platform, newBackupPath(platform, 'daily'));
    if (missing.length > 0)
      return platform.log.error(
        { missing: missing.length },
        'stored files are missing; older backups are kept',
      );
    const folder = backupsFolder(platform);
    const dailies = (await readdir(folder)).filter(name => name.startsWith('daily-')).sort();
    const kept = dailies.filter(name => name.endsWith('Z')).slice(-KEPT_DAILY);
    for (const name of dailies.filter(one => !kept.includes(one)))
      await rm(join(folder, name), { recursive: true, force: true });
  },
});
