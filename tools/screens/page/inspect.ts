// Runs in the browser, as `inspector`.
import type { Findings } from '../findings';

const TARGET = 44;
/** Large text breaks a long word even in a fair column, so only one narrower than this counts. */
const FAIR_COLUMN = 200;
const AMOUNT =
  /\d{1,3}(?:[,\s]\d{3})*[.,]\d\d(?!\d)|\d{1,3}(?:[,\s]\d{3})+(?!\d)|\b(?:CZK|EUR|USD)\b/g;
const WORD = /(?<![\p{L}\d@./_=-])\p{L}{2,}(?![\p{L}\d@/_=]|\.\p{L})/gu;
const KEY = /^[a-z]\w*[:.][a-z]\w*(\.\w+)*$|\{\{\w+\}\}|\bundefined\b|\bNaN\b|\[object /;
const NAME_OF_FILE_OR_HOST = /\.(csv|pdf|xml|zfo|com|cz|example)$/;
const PRESSABLE =
  'button, a[href], input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=checkbox], [role=tab]';

const shown = (selector: string, within: ParentNode = document) =>
  [...within.querySelectorAll<HTMLElement>(selector)].filter(
    element =>
      element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
      !element.closest('[aria-hidden=true]') &&
      element.getBoundingClientRect().right > 0,
  );

/** The open sheet, or else the screen, or the drawer that hides it. */
const front = () =>
  shown('[role=dialog]').at(-1) ?? shown('[role=main]').at(-1) ?? shown('nav').at(-1);

/** The matches of a pattern that begin on one line and end on another. */
function split(text: HTMLElement, pattern: RegExp) {
  return [...text.childNodes]
    .filter(node => node instanceof Text)
    .flatMap(node =>
      [...node.data.matchAll(pattern)].flatMap(({ 0: words, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + words.length);
        return new Set([...range.getClientRects()].map(box => box.top)).size > 1 ? [words] : [];
      }),
    );
}

function spills(text: HTMLElement) {
  const box = text.parentElement?.getBoundingClientRect();
  return !!box && box.width > 0 && text.getBoundingClientRect().right > box.right + 2;
}

function isTooSmall(element: HTMLElement) {
  // A field's box focuses it, and a switch lies in a row that toggles it.
  const target = element.matches('input, textarea') ? element.parentElement : element;
  const { width = 0, height = 0 } = target?.getBoundingClientRect() ?? {};
  return Math.round(Math.min(width, height)) < TARGET;
}

export function inspect(largeText: boolean): Findings {
  const faults: string[] = [];
  const doubts: Findings['doubts'] = [];
  for (const text of shown('[dir=auto]:not(input, textarea)')) {
    const words = text.textContent;
    if (KEY.test(words) && !NAME_OF_FILE_OR_HOST.test(words)) faults.push(`raw key: ${words}`);
    faults.push(...split(text, AMOUNT).map(amount => `amount wraps: ${amount}`));
    if (!largeText || text.offsetWidth < FAIR_COLUMN)
      doubts.push(...split(text, WORD).map(word => ({ fault: 'word broken', words: word })));
    if (spills(text)) faults.push(`spills out of its box: ${words}`);
    if (text.scrollHeight > text.clientHeight + 4 && getComputedStyle(text).overflowY !== 'visible')
      doubts.push({ fault: 'clamped', words });
  }
  for (const element of shown(PRESSABLE).filter(isTooSmall))
    faults.push(`under ${TARGET} points: ${element.ariaLabel ?? element.textContent}`);

  const main = front();
  if (
    !main?.innerText.trim() &&
    shown('[role=progressbar], img, iframe, canvas', main).length === 0
  )
    faults.push('blank');
  return { faults, doubts, text: document.body.innerText, isLoading: isLoading() };
}

/** A skeleton is a progress bar with no value. */
export const isLoading = () => shown('[role=progressbar]:not([aria-valuenow])').length > 0;

/** How much taller the window must be for nothing in front to scroll. */
export const hiddenHeight = () =>
  Math.max(
    0,
    ...shown('div', front())
      .filter(box => box.scrollHeight > box.clientHeight)
      .filter(box => ['auto', 'scroll'].includes(getComputedStyle(box).overflowY))
      .map(box => box.scrollHeight - box.clientHeight),
  );

/** Resolves once the page has been drawn twice in a row without a change. */
export async function rest() {
  await document.fonts.ready;
  for (let last = '', turns = 0; last !== document.body.innerHTML && turns < 20; turns++) {
    last = document.body.innerHTML;
    await new Promise(done => requestAnimationFrame(() => setTimeout(done, 40)));
  }
}

/** What the app's `maxFontSizeMultiplier`s allow, which a browser ignores. */
const TEXT_SCALES = { '*': 2, '[role=status] *': 1.3 };

const SIZES = ['font-size', 'line-height'];
const enlarged = new CSSStyleSheet();

/** Enlarges letters and lines and nothing else, as a phone at 200% does. Screens add styles as they load. */
export function doubleText() {
  const classes = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule);
  const rules = Object.entries(TEXT_SCALES).flatMap(([where, scale]) =>
    SIZES.flatMap(name =>
      [
        ...classes
          .filter(({ style }) => style.length === 1 && style.getPropertyValue(name).endsWith('px'))
          .map(rule => [rule.selectorText, parseFloat(rule.style.getPropertyValue(name))] as const),
        ...Array.from(
          { length: 40 },
          (_, size) => [`[style*="${name}: ${size}px"]`, size] as const,
        ),
      ].map(([what, size]) => `:where(${where})${what} { ${name}: ${scale * size}px !important }`),
    ),
  );
  enlarged.replaceSync(rules.join('\n'));
  document.adoptedStyleSheets = [enlarged];
}

let navigator: { resetRoot(state: object): void } | undefined;

// React Navigation hands its container to developer tools through this map.
Object.defineProperty(window, 'REACT_NAVIGATION_DEVTOOLS', {
  get: () => ({ set: (container: typeof navigator) => (navigator = container) }),
  set() {},
});

/** Shows one screen afresh, with none under it: far cheaper than loading the app again. */
export function show(names: string[], params?: object) {
  const stateOf = ([name, ...inner]: string[]): object => ({
    routes: [inner.length > 0 ? { name, state: stateOf(inner) } : { name, params }],
  });
  if (!navigator) throw new Error('The navigator has not started');
  navigator.resetRoot(stateOf(names));
}
