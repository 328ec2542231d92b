import { readFile } from 'node:fs/promises';
import { Directory, readSentence } from '@haler/reading/sentence';
import { z } from 'zod';

const input = z.object({
  text: z.string(),
  today: z.iso.date(),
  customers: z.array(z.object({ id: z.string(), name: z.string() })).default([]),
});

export default async function inspectSentence(path: string) {
  const json = new TextDecoder().decode(await readFile(path));
  const { text, today, customers } = input.parse(JSON.parse(json));
  const { customer, ...reading } = readSentence(text, {
    today,
    directory: new Directory(customers),
  });
  if (!reading.understood) return { understood: false };
  return {
    ...reading,
    customerId: customer.id,
    customerCandidates: customer.candidates,
    customerIco: customer.ico,
    customerName: customer.name,
    currency: reading.currency ?? (reading.lines.length > 0 ? 'CZK' : null),
  };
}
