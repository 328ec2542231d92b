import type { Area } from '../../platform';
import { backupCommand, dailyBackup, restoreCommand } from './backups';
import { verifyCommand, verifyFiles } from './verify';

export const operationsArea: Area = {
  commands: [backupCommand, restoreCommand, verifyCommand],
  jobs: [dailyBackup],
  verify: verifyFiles,
};
