import { escapeMarkup } from '@haler/core';

type Absent = null | undefined;
export type XmlValue = string | number | boolean;
export type XmlAttributes = Record<string, XmlValue | Absent>;
/** Lists may nest, and `false` is skipped, so that `rows.map(…)` and `flag && tag(…)` fit. */
export type XmlChildren = readonly (XmlTag | XmlChildren | Absent | false)[];

export interface XmlTag {
  name: string;
  content: XmlValue | XmlChildren | Absent;
  attributes: XmlAttributes;
}

/** An element to write. It is left out when `content` is null or undefined; `[]` is `<name/>`. */
export const tag = (
  name: string,
  content: XmlTag['content'],
  attributes: XmlAttributes = {},
): XmlTag => ({ name, content, attributes });

const NOT_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const reference = (sign: string) => `&#${sign.codePointAt(0)};`;
const escapeText = (value: XmlValue) => escapeMarkup(String(value).replace(NOT_XML, ''));
// A reader turns a bare line break in an attribute into a space.
const escapeAttribute = (value: XmlValue) => escapeText(value).replace(/[\t\n\r]/g, reference);

function serialize(node: XmlChildren[number], indent: string): string {
  if (!node) return '';
  if (!('name' in node)) return node.map(child => serialize(child, indent)).join('');
  const { name, content, attributes } = node;
  if (content == null) return '';
  let start = `${indent}<${name}`;
  for (const [key, value] of Object.entries(attributes)) {
    if (value != null) start += ` ${key}="${escapeAttribute(value)}"`;
  }
  if (typeof content !== 'object') return `${start}>${escapeText(content)}</${name}>\n`;
  const inner = serialize(content, `${indent}  `);
  return inner === '' ? `${start}/>\n` : `${start}>\n${inner}${indent}</${name}>\n`;
}

/** A whole document, to be stored as UTF-8. Characters that XML forbids are dropped. */
export const writeXml = (root: XmlTag, { declaration = true } = {}): string =>
  (declaration ? '<?xml version="1.0" encoding="UTF-8"?>\n' : '') + serialize(root, '');
