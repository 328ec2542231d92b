import { registerRoutes } from '@haler/contract/register';
import { readRegisterQuery } from '@haler/core/register';
import { useEffect, useState } from 'react';
import { useApiQuery } from '..';

const FIRST_PAUSE_MS = 400;
const LONGEST_PAUSE_MS = 1600;

/**
 * The text once typing pauses. Someone who types on after a search is a slow typist, so each
 * further search of the same name waits twice as long: the register's terms forbid a call a letter.
 */
function usePausedText(text: string) {
  const [asked, setAsked] = useState({ text, pause: FIRST_PAUSE_MS });
  useEffect(() => {
    if (text === asked.text) return;
    const { kind } = readRegisterQuery(text);
    const goesOn = kind === 'name' && text.startsWith(asked.text);
    const pause = goesOn ? asked.pause : FIRST_PAUSE_MS;
    const next = kind === 'name' ? Math.min(2 * pause, LONGEST_PAUSE_MS) : FIRST_PAUSE_MS;
    const timer = setTimeout(() => setAsked({ text, pause: next }), pause);
    return () => clearTimeout(timer);
  }, [text, asked]);
  return asked.text;
}

/** Each answer belongs to its own text, so a late one never replaces that of a newer search. */
export function useRegisterSearch(typed: string) {
  const text = typed.trim();
  const paused = usePausedText(text);
  const query = readRegisterQuery(text);
  const { data, error, isFetching, isPlaceholderData, refetch } = useApiQuery(
    registerRoutes.search,
    { body: { query: paused } },
    { enabled: readRegisterQuery(paused).kind !== 'tooShort', offline: false, keepPrevious: true },
  );
  const isCurrent = paused === text && !isPlaceholderData;
  const isSettled = isCurrent && !isFetching;
  return {
    query,
    /** Undefined until the register has answered this very text. */
    answer: isCurrent && (isSettled || data?.outcome === 'found') ? data : undefined,
    /** The hits of what was typed before, to narrow down in the meantime. */
    earlierHits: data?.hits ?? [],
    error: isSettled ? error : null,
    retry: refetch,
  };
}

export type RegisterSearching = ReturnType<typeof useRegisterSearch>;
