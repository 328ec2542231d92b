import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run, shared } from '../shared';

/** Every sample is valid PDF/A-3b by veraPDF, and every ISDOC by its makers' schema. */
export default async function check() {
  const folder = mkdtempSync(join(tmpdir(), 'haler-documents-'));
  try {
    await run('npm', 'run', '-s', 'samples', '--', folder, 'documents');
    const pdfs = readdirSync(folder).filter(name => name.endsWith('.pdf'));
    if (pdfs.length === 0) throw new Error('No sample was written');
    await run(
      'verapdf',
      '--flavour',
      '3b',
      '--format',
      'text',
      ...pdfs.map(name => join(folder, name)),
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
  await run('bash', shared('checks/schemas.sh'), 'isdoc');
}
