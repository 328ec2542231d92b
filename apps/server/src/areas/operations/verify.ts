import { eq } from 'drizzle-orm';
import {
  OperatorError,
  blobKey,
  sha256,
  systemScope,
  type Command,
  type Platform,
  type Scope,
} from '../../platform';
import { companies } from '../../platform/access/tables';
import { files } from '../../platform/files/tables';

export async function verifyFiles(scope: Scope): Promise<string[]> {
  const faults: string[] = [];
  for (const file of await scope.transact(tx =>
    tx.select().from(files).where(eq(files.companyId, scope.companyId)),
  )) {
    const bytes = await scope.platform.blobs.get(blobKey(file)).catch(() => null);
    if (!bytes || sha256(bytes) !== file.hash)
      faults.push(`File ${file.name} (${file.hash}) is ${bytes ? 'damaged' : 'missing'}`);
  }
  return faults;
}

/** Every area's findings in every company. */
export async function verifyAll(platform: Platform): Promise<string[]> {
  const faults: string[] = [];
  for (const { id, name } of await platform.db.statement(tx => tx.select().from(companies))) {
    const scope = await systemScope(platform, id);
    for (const { verify } of platform.areas)
      faults.push(...((await verify?.(scope)) ?? []).map(fault => `${name} (${id}): ${fault}`));
  }
  return faults;
}

export const verifyCommand: Command = {
  async run({ platform, print }) {
    const faults = await verifyAll(platform);
    faults.forEach(fault => print(fault));
    if (faults.length > 0) throw new OperatorError(`Faults found: ${faults.length}`);
    print('No faults found.');
  },
};
