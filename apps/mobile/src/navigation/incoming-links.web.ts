/** A browser's link is its address, which sign-in leaves as it found it. */
export const incomingLinks = { prefixes: [] };
