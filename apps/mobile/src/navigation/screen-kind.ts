import { createContext } from 'react';

/** Decides what stands at the left of a screen's header. */
export const ScreenKind = createContext<'tab' | 'detail' | 'form'>('detail');
