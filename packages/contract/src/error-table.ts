import type { Translated } from '@haler/core';

type Text = string | ((values: Record<string, string | number>) => string);

/** Each error's HTTP status, and a text that says what to do next. `{name}` takes a value. */
export type ErrorTable = Record<string, { status: number } & Translated<Text>>;
