import type { Area } from '../../platform';
import { dailyBackup } from './backups';
import { verifyFiles } from './verify';

export const operationsArea: Area = {
  jobs: [dailyBackup],
  verify: verifyFiles,
};
