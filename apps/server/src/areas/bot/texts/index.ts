import { conversation } from './conversation';
import { documents } from './documents';
import { errands } from './errands';
import { expenses } from './expenses';

export const TEXTS = { ...conversation, ...documents, ...expenses, ...errands };
export type TextKey = keyof typeof TEXTS;
