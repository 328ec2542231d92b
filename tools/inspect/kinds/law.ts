import { readFileSync } from 'node:fs';
import { loadModule } from '../../modules';

export default async function inspectLaw(path: string): Promise<unknown> {
  const { kind, input } = JSON.parse(readFileSync(path, 'utf8')) as {
    kind: string;
    input: unknown;
  };
  const compute = await loadModule<(input: unknown) => unknown>(
    new URL('../law/', import.meta.url),
    kind,
  );
  return compute(input);
}
