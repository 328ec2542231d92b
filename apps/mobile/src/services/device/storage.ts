import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

export const storage = createAsyncStorage('haler');

/** Null when nothing is stored, or what is stored no longer fits the schema. */
export async function readStored<Value>(
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : (schema.safeParse(JSON.parse(text)).data ?? null);
}

export const writeStored = (key: string, value: unknown) =>
  storage.setItem(key, JSON.stringify(value));

export const storedKeys = async (prefix: string) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
