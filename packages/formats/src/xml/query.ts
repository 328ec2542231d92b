import type { XmlElement } from './read';

type From = XmlElement | undefined;

/** Every element at a path of local names below `from`, such as `'Lines/Line'`, in file order. */
export const elementsAt = (from: From, path: string): XmlElement[] =>
  path
    .split('/')
    .reduce(
      (found, name) => found.flatMap(one => one.children.filter(child => child.name === name)),
      from ? [from] : [],
    );

export const elementAt = (from: From, path: string): XmlElement | undefined =>
  elementsAt(from, path)[0];

/** Null when the element is missing or empty. */
export const textAt = (from: From, path: string): string | null =>
  elementAt(from, path)?.text || null;

/** Every element of that name at any depth below `from`, in file order. */
export function descendants(from: From, name: string): XmlElement[] {
  const found: XmlElement[] = [];
  const visit = (element: XmlElement) => {
    if (element.name === name) found.push(element);
    element.children.forEach(visit);
  };
  from?.children.forEach(visit);
  return found;
}
