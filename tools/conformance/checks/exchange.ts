import { run, score, shared } from '../shared';

export default async function check() {
  await score('import');
  await run('bash', shared('checks/schemas.sh'), 'pohoda', 'money');
}
