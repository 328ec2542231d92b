import { score } from '../shared';

export default async function letters() {
  await score('law', '--only', 'deadline');
  await score('letter');
}
