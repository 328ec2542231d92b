import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Route } from '@haler/contract';
import * as z from 'zod';
import { ROOT } from '../platform/paths';

const isRoute = (value: unknown): value is Route =>
  value instanceof Object && 'method' in value && 'access' in value;

/** Every route that any folder of the contract exports, so that a new one is tested unasked. */
export async function contractRoutes(): Promise<Route[]> {
  const folder = join(ROOT, 'packages/contract/src');
  const indexes = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter(path =>
    /[\\/]index\.ts$/.test(path),
  );
  const modules = await Promise.all(
    indexes.map(path => import(pathToFileURL(join(folder, path)).href) as Promise<object>),
  );
  const tables = modules.flatMap(module =>
    Object.entries(module).filter(([name]) => name.endsWith('Routes')),
  );
  return [
    ...new Set(tables.flatMap(([, routes]) => Object.values(routes as object)).filter(isRoute)),
  ];
}

type Shape = z.core.JSONSchema.JSONSchema;

const TEXTS = ['Text', 'CZK', 'CZ', '1', '2027-01', 'name@example.com'];

function exampleOf(shape: Shape, id: string): unknown {
  const first = shape.anyOf?.[0] ?? shape.oneOf?.[0];
  if (first) return exampleOf(first, id);
  if (shape.const !== undefined || shape.enum) return shape.const ?? shape.enum?.[0];
  const { type, format, pattern = '', properties = {}, required = [], minimum = 0 } = shape;
  if (type === 'object') {
    const wanted = Object.entries(properties).filter(
      ([name]) => required.includes(name) || name.endsWith('Id'),
    );
    return Object.fromEntries(wanted.map(([name, field]) => [name, exampleOf(field as Shape, id)]));
  }
  if (type === 'array')
    return Array.from({ length: shape.minItems ?? 0 }, () => exampleOf(shape.items as Shape, id));
  if (type === 'integer' || type === 'number') return Math.max(1, minimum);
  if (type === 'boolean') return true;
  if (format === 'uuid') return id;
  if (format === 'date') return '2027-01-06';
  return shape.example ?? TEXTS.find(text => new RegExp(pattern).test(text));
}

/** The least that a schema may accept, with `id` wherever it can name a record. */
export const exampleInput = (schema: z.ZodType | undefined, id: string) =>
  schema && exampleOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), id);
