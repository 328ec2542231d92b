// What must be settled before a reply to an official letter may leave.

/** A visible hole in a draft, for the user to fill. */
export const gap = (what: string) => `[[${what.replace(/[[\]]/g, '')}]]`;

/** Half a pair of brackets counts too: it is a gap that was only partly overwritten. */
export const hasGap = (draft: string) => /\[\[|\]\]/.test(draft);

export const promisesAttachment = (draft: string) =>
  /v p[řr][íi]lo(?:ze|h[áa]ch)|p[řr]ikl[áa]d[áa]m/i.test(draft);

const BOX_LETTERS = 'abcdefghijkmnpqrstuvwxyz23456789';

/** The Luhn mod 32 character that ends a data box ID. */
export function boxCheckCharacter(firstSix: string): string {
  const total = [...firstSix].reduce((sum, letter, index) => {
    const value = BOX_LETTERS.indexOf(letter) * (index % 2 === 1 ? 2 : 1);
    return sum + Math.floor(value / 32) + (value % 32);
  }, 0);
  return BOX_LETTERS.charAt((32 - (total % 32)) % 32);
}

export const isBoxId = (text: string) =>
  /^[a-km-np-z2-9]{7}$/.test(text) && boxCheckCharacter(text.slice(0, 6)) === text[6];
