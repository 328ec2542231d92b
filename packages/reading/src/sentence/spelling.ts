import { distance } from 'fastest-levenshtein';

/** Whether one word is the other with a slip of the finger; long words may have two. */
export function isTypoOf(typed: string, word: string, most = 2): boolean {
  const shorter = Math.min(typed.length, word.length);
  const allowed = shorter >= 9 ? most : 1;
  if (Math.abs(typed.length - word.length) > allowed) return false;
  if (typed[0] !== word[0] && typed.at(-1) !== word.at(-1)) return false;
  if (distance(typed, word) <= allowed) return true;
  const at = [...typed].findIndex((letter, i) => letter !== word[i]);
  return (
    typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2) === word
  );
}
