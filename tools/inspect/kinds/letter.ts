import { readFile } from 'node:fs/promises';
import { day } from '@haler/contract';
import { deadlinesOf, readLetter } from '@haler/reading/letter';
import * as z from 'zod';

const input = z.object({ text: z.string(), deliveredOn: day, arrivedOn: day.optional() });

export default async function inspectLetter(path: string) {
  const {
    text,
    deliveredOn,
    arrivedOn = deliveredOn,
  } = input.parse(JSON.parse(await readFile(path, 'utf8')));
  const reading = readLetter(text, arrivedOn);
  const { deadlines, unsure } = deadlinesOf(reading, {
    arrived: arrivedOn,
    delivered: deliveredOn,
  });
  return {
    sender: reading.sender,
    kind: reading.kind,
    reference: reading.reference,
    amount: reading.amount,
    deadline: deadlines[0]?.date ?? null,
    deadlines,
    doubtful: [...(unsure ? ['deadline'] : []), ...(reading.amountSure ? [] : ['amount'])],
  };
}
