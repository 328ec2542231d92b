import { escapeMarkup } from '@haler/core';
import type { FastifyReply } from 'fastify';
import type { Download } from './handler';

/** Markup that is safe to put in a page. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | Part[];

function render(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(render).join('');
  return part === false || part == null ? '' : escapeMarkup(String(part));
}

/** Everything put into the template is escaped, unless it is `Html` already. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Html(strings.reduce((page, text, i) => page + render(parts[i - 1]) + text));

// The fonts are the browser app's files, so one download serves both.
const STYLE = `
@font-face{font-family:Inter;src:url(/assets/Inter-Regular.ttf);font-display:swap}
@font-face{font-family:Inter;src:url(/assets/Inter-SemiBold.ttf);font-weight:600 900;font-display:swap}
*{box-sizing:border-box}
body{margin:0;background:#F5F7FF;color:#111827;font:15px/1.45 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
main{max-width:460px;margin:0 auto;padding:24px 16px}
section{background:#fff;border-radius:20px;padding:20px;margin-bottom:12px;box-shadow:0 4px 12px #0f172a0f}
h1{font-size:20px;margin:0 0 4px}h2{font-size:16px;margin:0 0 8px}p{margin:4px 0 12px}
a{color:#1E5BAC}.muted{color:#5B6472}.error{color:#B91C1C}
label{display:block;font-size:13px;font-weight:600;margin-bottom:6px}
input{width:100%;min-height:48px;padding:0 14px;border:1px solid #E5EAF2;border-radius:12px;background:#F3F4F6;font:inherit;font-size:16px}
button,.button{display:flex;align-items:center;justify-content:center;width:100%;min-height:48px;margin-top:12px;padding:10px 16px;text-align:center;border:0;border-radius:12px;background:#1E5BAC;color:#fff;font:inherit;font-weight:600;text-decoration:none;cursor:pointer}
:focus-visible{outline:2px solid #1E5BAC}button:focus-visible,.button:focus-visible{outline-offset:2px}
.quiet{background:#EFF6FF;color:#1E5BAC}`;

/** Sends one of the server's own small pages, in the app's look. None is cached or indexed. */
export function sendPage(
  reply: FastifyReply,
  page: { language: string; title: string; head?: Html; body: Html },
) {
  const document = html`<!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title}</title>
        ${new Html(`<style>${STYLE}</style>`)} ${page.head}
      </head>
      <body>
        <main>${page.body}</main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .header('x-robots-tag', 'noindex, nofollow')
    .send(document.markup);
}

/** Always an attachment, so that an uploaded page or drawing never runs on our address. */
export function sendDownload(reply: FastifyReply, file: Download) {
  const name = encodeURIComponent(file.name).replace(
    /['()*]/g,
    sign => `%${sign.charCodeAt(0).toString(16)}`,
  );
  return reply
    .type(file.contentType)
    .header('content-disposition', `attachment; filename*=UTF-8''${name}`)
    .header('cache-control', 'no-store')
    .send(
      'stream' in file
        ? file.stream
        : Buffer.from(file.bytes.buffer, file.bytes.byteOffset, file.bytes.length),
    );
}
