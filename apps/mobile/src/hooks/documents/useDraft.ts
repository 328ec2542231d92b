import {
  documentRoutes,
  newDraft,
  type DocumentDetail,
  type DraftContent,
  type DraftOrigin,
} from '@haler/contract/documents';
import { useState } from 'react';
import { useOfflineSave, type WaitingItem } from '..';

export interface Draft {
  content: DraftContent;
  origin: DraftOrigin | null;
  /** None until the server has it. */
  version?: number;
}

/** Which of a sentence's doubts the user answers by changing a field. */
const ANSWERS: Partial<Record<keyof DraftContent, string>> = {
  type: 'type',
  customerId: 'customer',
  lines: 'lines',
  currency: 'currency',
  dueDate: 'dueDate',
  language: 'language',
  priceMode: 'vat',
  treatment: 'vat',
};

function edited(draft: Draft, changes: Partial<DraftContent>): Draft {
  const answered = (Object.keys(changes) as (keyof DraftContent)[]).map(key => ANSWERS[key]);
  const { origin, content, version } = draft;
  return {
    version,
    content: { ...content, ...changes },
    origin: origin && {
      ...origin,
      doubtful: origin.doubtful.filter(doubt => !answered.includes(doubt)),
    },
  };
}

/** Null for a typed sentence, which only the server can read. */
export function draftOfWaiting({ body, version, update }: WaitingItem): Draft | null {
  const parsed = newDraft.safeParse(body).data;
  if (!parsed || !update) return null;
  const { id: _id, origin = null, ...content } = parsed;
  return { content, origin, version };
}

const SAVING = {
  kind: 'draft',
  create: documentRoutes.create,
  update: documentRoutes.update,
} as const;

/** A draft being edited. It follows `start` until the user changes something. */
export function useDraft(id: string, start: Draft, fetched?: DocumentDetail) {
  const [edits, setEdits] = useState<Draft | null>(null);
  const [answered, setAnswered] = useState<DocumentDetail>();
  const saving = useOfflineSave(SAVING);
  const isAnswerNewest = answered !== undefined && answered.version > (fetched?.version ?? 0);
  const saved = isAnswerNewest ? answered : fetched;
  const base = isAnswerNewest ? answered : start;
  const draft = edits ?? base;
  const { content, origin } = draft;
  // A draft that was waiting may have reached the server while it was being edited.
  const version = draft.version ?? saved?.version;

  /** Gives the server's copy, or null when it waits on the device. A failure has been shown. */
  async function save(label: string): Promise<DocumentDetail | null> {
    if (saved && draft === saved) return saved;
    const result = await saving.mutateAsync({ id, label, version, body: { ...content, origin } });
    if (result) {
      setAnswered(result);
      // What was typed while it was on its way stays.
      setEdits(now => (now && now !== edits ? { ...now, version: result.version } : null));
    }
    return result;
  }

  return {
    content,
    origin,
    saved,
    dirty: edits !== null,
    change: (changes: Partial<DraftContent>) => setEdits(now => edited(now ?? base, changes)),
    save,
    saving: saving.isPending,
    /** Set when another device has saved the draft since these edits began. */
    conflict:
      !saving.isPending && edits && saved && version !== undefined && saved.version > version
        ? {
            keepMine: () => setEdits({ ...edits, version: saved.version }),
            keepTheirs: () => setEdits(null),
          }
        : null,
  };
}
