import type { ParsedMail } from '@haler/formats/mail';

/** Comments and quoted strings hold the sender's own words, such as "dkim=pass". */
function withoutFreeText(header: string): string {
  let depth = 0;
  let quoted = false;
  let kept = '';
  for (const [token] of header.matchAll(/\\.|./gs)) {
    if (token === '"' && depth === 0) quoted = !quoted;
    else if (token === '(' && !quoted) depth += 1;
    else if (token === ')' && depth > 0) depth -= 1;
    else if (depth === 0 && !(quoted && /[;=\s]/.test(token))) kept += token;
  }
  return kept;
}

/**
 * Whether the operator's server found a DKIM or DMARC pass for the author's domain (RFC 8601).
 * Only the topmost result counts: a sender can write any of those below it.
 */
export function isAuthenticated({ from, headers }: ParsedMail, authservId: string): boolean {
  const header = headers.find(one => one.name === 'authentication-results');
  if (!from || !header) return false;
  const [server = '', ...results] = withoutFreeText(header.value).toLowerCase().split(';');
  if (server.trim().split(' ')[0] !== authservId) return false;

  const author = from.slice(from.lastIndexOf('@') + 1);
  return results.some(result => {
    const [verdict, ...details] = result.trim().split(/\s+/);
    const domain = (name: string) =>
      details
        .find(one => one.startsWith(`${name}=`))
        ?.split(/[=@]/)
        .at(-1);
    if (verdict === 'dmarc=pass') return domain('header.from') === author;
    return verdict === 'dkim=pass' && (domain('header.d') ?? domain('header.i')) === author;
  });
}

/** RFC 3834, and the older marks that mail programs still use. */
export const isAutomatic = ({ headers }: ParsedMail) =>
  headers.some(
    ({ name, value }) =>
      (name === 'auto-submitted' && !/^no\b/i.test(value)) ||
      (name === 'precedence' && /bulk|junk|list|auto_reply/i.test(value)) ||
      (name === 'return-path' && value === '<>') ||
      /^(x-autoreply|x-autorespond|list-id)$/.test(name),
  );
