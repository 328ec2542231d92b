import { existsSync } from 'node:fs';
import { isAbsolute, join, resolve } from 'node:path';
import { fold } from '@haler/core';
import { protectFigures } from '@haler/reading/letter';
import * as z from 'zod';
import { askModel, DATA_ONLY, hasModel } from '../../../outside/model';
import { downloadModel } from '../../../outside/model-hub';
import { WorkerClient, defineSettings, type Platform } from '../../../platform';
import type { translationTasks } from './engine';
import { MODEL_FILES } from './model-files';

export type Direction = 'cs-en' | 'en-cs';

const source = z
  .string()
  .refine(
    value =>
      ['off', 'endpoint'].includes(value) ||
      isAbsolute(value) ||
      /^\w[\w.-]*\/\w[\w.-]*$/.test(value),
    'must be off, endpoint, an absolute path or owner/model',
  );

export const translationSettings = defineSettings({
  TRANSLATE_CS_EN: source.default('Xenova/opus-mt-cs-en'),
  TRANSLATE_EN_CS: source.default('Xenova/opus-mt-en-cs'),
});

const worker = new WorkerClient<typeof translationTasks>('translation', {
  timeoutSeconds: 90,
  idleSeconds: 60,
});

const INSTRUCTIONS: Record<Direction, string> = {
  'cs-en': 'Translate the text from Czech into English. Copy every number.',
  'en-cs': 'Translate the text from English into formal Czech. Copy every number and add nothing.',
};

const wordsOf = (text: string) => fold(text).match(/[a-z]+/g) ?? [];

/** A small model may answer with a piece of its instructions: four words in a row give that away. */
function repeats(instructions: string, answer: string): boolean {
  const [told, words] = [wordsOf(instructions).join(' '), wordsOf(answer)];
  return words.slice(3).some((_, i) => told.includes(words.slice(i, i + 4).join(' ')));
}

async function askEndpoint(platform: Platform, direction: Direction, text: string) {
  const question = {
    instructions: INSTRUCTIONS[direction],
    text,
    answer: z.object({ translation: z.string() }),
    maxTokens: 800,
    timeoutMs: 60_000,
  };
  const answer = (await askModel(platform, question))?.translation;
  return answer && !repeats(`${question.instructions} ${DATA_ONLY}`, answer) ? answer : null;
}

function modelOf(platform: Platform, direction: Direction) {
  const name = translationSettings(platform.env)[
    direction === 'cs-en' ? 'TRANSLATE_CS_EN' : 'TRANSLATE_EN_CS'
  ];
  const onHub = name.includes('/') && !isAbsolute(name);
  return {
    name,
    onHub,
    folder: onHub ? resolve(platform.settings.DATA_DIR, 'models', name) : name,
  };
}

/** Whether a translator is at hand or may be fetched. Stand-ins have no model to fetch. */
export const canTranslate = (platform: Platform, direction: Direction) =>
  findTranslator(platform, direction) !== null ||
  (modelOf(platform, direction).onHub && !platform.settings.STAND_INS);

/** Fetches the model if it comes from the hub and is not here yet. */
export async function provideModel(platform: Platform, direction: Direction): Promise<void> {
  const { name, onHub, folder } = modelOf(platform, direction);
  if (!onHub) return;
  await platform.db.exclusively(
    `model ${name}`,
    async () =>
      existsSync(folder) || downloadModel(platform, name, Object.values(MODEL_FILES), folder),
  );
}

/** Translates one sentence, or gives null for it if its figures would not survive. */
export function findTranslator(platform: Platform, direction: Direction) {
  const { name, folder } = modelOf(platform, direction);
  const isReady =
    name === 'endpoint'
      ? hasModel(platform)
      : name !== 'off' && existsSync(join(folder, MODEL_FILES.decoder));
  if (!isReady) return null;
  return async (text: string): Promise<string | null> => {
    const { masked, restore } = protectFigures(text);
    if (!/\p{L}{2}/u.test(masked)) return text;
    const answer =
      name === 'endpoint'
        ? await askEndpoint(platform, direction, masked)
        : await worker.call('translate', { folder, sentence: masked });
    // English handed back as it is would pass its own back-translation, and be sent as Czech.
    if (direction === 'en-cs' && answer?.trim() === masked) return null;
    return answer && restore(answer.replace(/\p{Cc}+/gu, ' '));
  };
}
