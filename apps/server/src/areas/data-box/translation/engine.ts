// Greedy decoding on onnxruntime, which the photo reader already installs.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import * as z from 'zod';
import { MODEL_FILES } from './model-files';

const MOST_TOKENS = 400;

// Marian and T5 name the same sizes differently.
const modelConfig = z.object({
  decoder_start_token_id: z.int(),
  eos_token_id: z.int(),
  pad_token_id: z.int(),
  d_model: z.int(),
  decoder_attention_heads: z.int().optional(),
  num_heads: z.int().optional(),
  d_kv: z.int().optional(),
});

async function load(folder: string) {
  const json = async (file: string): Promise<object> =>
    JSON.parse(await readFile(join(folder, file), 'utf8'));
  const session = (file: string) =>
    InferenceSession.create(join(folder, file), { intraOpNumThreads: 1, logSeverityLevel: 3 });
  return {
    config: modelConfig.parse(await json(MODEL_FILES.config)),
    tokenizer: new Tokenizer(
      await json(MODEL_FILES.tokenizer),
      await json(MODEL_FILES.tokenizerConfig),
    ),
    encoder: await session(MODEL_FILES.encoder),
    decoder: await session(MODEL_FILES.decoder),
  };
}

const loaded = new Map<string, Awaited<ReturnType<typeof load>>>();
const row = (ids: number[]) =>
  new Tensor('int64', BigInt64Array.from(ids, BigInt), [1, ids.length]);

function likeliest(logits: Float32Array, banned: number): number {
  logits[banned] = -Infinity;
  return logits.reduce((best, score, id) => (score > (logits[best] ?? -Infinity) ? id : best), 0);
}

/** Null for a sentence that is too long, or whose translation never ends. */
async function translate({
  folder,
  sentence,
}: {
  folder: string;
  sentence: string;
}): Promise<string | null> {
  const model = loaded.get(folder) ?? (await load(folder));
  loaded.set(folder, model);
  const { config, tokenizer, encoder, decoder } = model;
  const { ids } = tokenizer.encode(sentence);
  if (ids.length > MOST_TOKENS) return null;

  const mask = row(ids.map(() => 1));
  const encoded = await encoder.run({ input_ids: row(ids), attention_mask: mask });
  const heads = config.decoder_attention_heads ?? config.num_heads ?? 1;
  const nothing = new Tensor('float32', new Float32Array(), [
    1,
    heads,
    0,
    config.d_kv ?? config.d_model / heads,
  ]);
  const pastNames = decoder.inputNames.filter(name => name.startsWith('past_key_values'));
  const past = Object.fromEntries(pastNames.map((name): [string, Tensor] => [name, nothing]));

  const output: number[] = [];
  while (output.length < 2 * ids.length + 20) {
    const isFirst = output.length === 0;
    const step = await decoder.run({
      ...past,
      input_ids: row([output.at(-1) ?? config.decoder_start_token_id]),
      encoder_hidden_states: encoded.last_hidden_state ?? nothing,
      encoder_attention_mask: mask,
      use_cache_branch: new Tensor('bool', [!isFirst], [1]),
    });
    const token = likeliest(step.logits?.data as Float32Array, config.pad_token_id);
    if (token === config.eos_token_id)
      return isFirst ? null : tokenizer.decode(output, { skip_special_tokens: true });
    output.push(token);
    // The encoder's keys and values are computed in the first step only.
    for (const name of pastNames.filter(one => isFirst || one.includes('decoder'))) {
      past[name] = step[name.replace('past_key_values', 'present')] ?? nothing;
    }
  }
  return null;
}

export const translationTasks = { translate };
