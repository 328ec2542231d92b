// What must be settled before a reply to an official letter may leave.

/** A visible hole in a draft, for the user to fill. */
export const gap = (what: string) => `[[${what.replace(/[[\]]/g, '')}]]`;

/** Half a pair of brackets counts too: it is a gap that was only partly overwritten. */
export const hasGap = (draft: string) => /\[\[|\]\]/.test(draft);

export const promisesAttachment = (draft: string) =>
  /v p[řr][íi]lo(?:ze|h[áa]ch)|p[řr]ikl[áa]d[áa]m/i.test(draft);
