import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { descendants, elementsAt, readXml, tag, textAt, writeXml } from '.';

describe('reading XML', () => {
  it('finds elements and attributes by their local names', () => {
    const root = readXml(
      `<a:R xmlns:a="urn:a"><a:L a:id="1"><T> x &amp; <![CDATA[<y>]]></T></a:L><a:L><T/></a:L></a:R>`,
    );
    expect(root).toMatchObject({ name: 'R', namespace: 'urn:a', attributes: {} });
    expect(elementsAt(root, 'L').map(line => line.attributes.id)).toEqual(['1', undefined]);
    expect(textAt(root, 'L/T')).toBe('x & <y>');
    expect(textAt(root, 'L/Missing')).toBeNull();
    expect(descendants(root, 'T')).toHaveLength(2);
  });

  it.each([
    ['UTF-8', false],
    ['UTF-8', true],
    ['windows-1250', false],
    ['ISO-8859-2', false],
    ['UTF-16', true],
  ])('decodes %s (byte order mark: %s)', (encoding, addBOM) => {
    const text = `<?xml version="1.0" encoding="${encoding}"?><n>Žluťoučký kůň</n>`;
    expect(readXml(iconv.encode(text, encoding, { addBOM })).text).toBe('Žluťoučký kůň');
  });

  it.each([
    ['doctype', '<!DOCTYPE a [<!ENTITY x "y">]><a>&x;</a>'],
    ['tooDeep', '<a>'.repeat(5000)],
    ['malformed', '<a><b></a>'],
    ['malformed', '<a>cut off'],
    ['malformed', ''],
  ])('refuses: %s', (reason, text) => {
    expect(() => readXml(Buffer.from(text))).toThrow(expect.objectContaining({ reason }));
  });
});

describe('writing XML', () => {
  it('leaves out what is absent and keeps what is empty', () => {
    const root = tag('a', [tag('b', null), null, [tag('c', 0), tag('d', [], { e: null, f: 1 })]]);
    expect(writeXml(root, { declaration: false })).toBe('<a>\n  <c>0</c>\n  <d f="1"/>\n</a>\n');
  });

  it('keeps any text as text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        const root = readXml(Buffer.from(writeXml(tag('a', `${text}\u0000`, { b: `${text}\n` }))));
        expect([root.text, root.attributes.b]).toEqual([text.trim(), `${text}\n`]);
      }),
    );
  });
});
