import { languageGuess } from '../../sentence/language';
import { compile } from '../../sentence/phrases';
import { WORD_LISTS } from '../../sentence/words';
import { cs } from './cs';
import { en } from './en';
import { ru } from './ru';
import { uk } from './uk';

const CHAT_LISTS = { en, cs, uk, ru };
export const CHAT = compile(CHAT_LISTS);
export const guessChatLanguage = languageGuess(WORD_LISTS, CHAT_LISTS);
