import { score } from '../shared';

export default async function payslips() {
  await score('law', '--only', 'payslip');
}
