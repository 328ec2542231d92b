import { languageGuess } from '../language';
import { compile } from '../phrases';
import { cs } from './cs';
import { en } from './en';
import { ru } from './ru';
import { uk } from './uk';

export const WORD_LISTS = { en, cs, uk, ru };
export const WORDS = compile(WORD_LISTS);
export const guessLanguage = languageGuess(WORD_LISTS);
