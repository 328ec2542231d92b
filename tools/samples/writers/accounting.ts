import { buffer } from 'node:stream/consumers';
import { exportAccounting } from '../../../apps/server/src/areas/exports/export-accounting';
import { DEMO_KINDS } from '../../../apps/server/src/platform';
import type { SampleWriter } from '../writer';

const write: SampleWriter = async ({ world, save }) => {
  for (const kind of DEMO_KINDS) {
    const scope = { ...(await world.scope(kind)), plan: 'team' as const };
    for (const format of ['pohoda', 'money'] as const) {
      const file = await exportAccounting(scope, format, { from: world.from, to: world.today });
      save(`${format}-${kind}.xml`, 'stream' in file ? await buffer(file.stream) : file.bytes);
    }
  }
};
export default write;
