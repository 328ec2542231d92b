import { readFileSync, readdirSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import ts from 'typescript';
import { expect, test } from 'vitest';

const ROOT = dirname(fileURLToPath(import.meta.url));

/** For each area, the others that its code imports, types and tables included. */
function readImports() {
  const imports = new Map<string, Set<string>>();
  for (const file of readdirSync(ROOT, { recursive: true, encoding: 'utf8' })) {
    const [area, inside] = file.split(sep);
    if (!inside || !file.endsWith('.ts') || /(\.test|testing)\.ts$/.test(file)) continue;
    const others = ts
      .preProcessFile(readFileSync(join(ROOT, file), 'utf8'))
      .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
      .map(({ fileName }) => join(dirname(file), fileName).split(sep)[0])
      .filter(other => other !== area && other !== '..');
    imports.set(area, new Set([...(imports.get(area) ?? []), ...others]));
  }
  return imports;
}

function findCycles(imports: Map<string, Set<string>>) {
  const seen = new Set<string>();
  const walk = (path: string[], area: string): string[] => {
    if (path.includes(area)) return [[...path.slice(path.indexOf(area)), area].join(' → ')];
    if (seen.has(area)) return [];
    seen.add(area);
    return [...(imports.get(area) ?? [])].flatMap(other => walk([...path, area], other));
  };
  return [...imports.keys()].flatMap(area => walk([], area));
}

test('areas import each other one way only; an event leads back', () => {
  const imports = readImports();
  expect(findCycles(imports)).toEqual([]);
  imports.get('documents')!.add('register');
  expect(findCycles(imports)).not.toEqual([]);
});
