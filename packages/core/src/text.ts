/** Lower case without diacritics, for comparing and searching: "Žďár" is "zdar". */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/ł/g, 'l');

/** The folded words and numbers of a text. */
export const foldedWords = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Keeps text as text in HTML and XML, inside attributes too. */
export const escapeMarkup = (text: string) =>
  text.replace(/[&<>"']/g, sign => ESCAPES[sign] ?? sign);
