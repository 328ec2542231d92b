import { expect, it } from 'vitest';
import { draftContent, MAX_LINES } from '.';

const faultOf = (count, text) =>
  draftContent.safeParse({ lines: Array(count).fill({ text, unitPrice: 1 }) }).error?.issues[0]
    .message;

it('takes the longest real invoices, and refuses lines that would print hundreds of pages', () => {
  expect(faultOf(MAX_LINES, 'x'.repeat(300))).toBeUndefined();
  expect(faultOf(3, 'x\n'.repeat(2000))).toBe('too_long');
  expect(faultOf(100, 'x'.repeat(4000))).toBe('too_long');
});
