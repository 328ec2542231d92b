import type { DraftContent, DraftOrigin } from '@haler/contract/documents';
import type { DoubtableField, ExpenseFields } from '@haler/contract/expenses';
import type { Day, Minor } from '@haler/core';
import type { Errand, LineEdit } from '@haler/reading/chat';

/** A draft under discussion. The draft itself is an ordinary one, which the app can edit too. */
export interface DocumentTask {
  kind: 'document';
  id: string;
  version: number;
  content: DraftContent;
  dueDate?: Day | null;
  origin: DraftOrigin | null;
  /** The summary as last shown; a yes issues only a draft that still matches it. */
  shown?: string;
  /** The user asked to send it, to the customer's address unless `to` is given. */
  send?: boolean;
  to?: string;
}

/** An expense that exists only here until it is confirmed. */
export interface ExpenseTask {
  kind: 'expense';
  id: string;
  fields: Partial<Omit<ExpenseFields, 'date' | 'totalGross'>> & {
    date?: Day | null;
    totalGross?: Minor | null;
  };
  doubtful: DoubtableField[];
  /** What the registers say against the supplier. */
  warnings: string[];
  /** Expenses of one message are confirmed one after another. */
  batch: string;
  readAt: string;
}

/** A mail or a payment that waits for a yes. */
export interface ErrandTask {
  kind: 'errand';
  id: string;
  action: 'send' | 'remind' | 'remindAll' | 'pay';
  documentId: string | null;
  to?: string[];
  /** What was owed when the question was asked. */
  owed?: Minor;
  payment?: { amount: Minor | null; date: Day; cash: boolean };
}

export type Task = DocumentTask | ExpenseTask | ErrandTask;

export type DocumentErrand = Extract<
  Errand,
  { kind: 'fetch' | 'send' | 'status' | 'remind' | 'paid' | 'convert' }
>;

export type Choice =
  | { kind: 'customer'; id: string }
  | { kind: 'register'; number: string }
  | { kind: 'newCustomer'; name: string }
  | { kind: 'line'; edit: LineEdit }
  | { kind: 'document'; id: string; errand: DocumentErrand }
  | { kind: 'company'; id: string };

export type Action = 'issue' | 'send' | 'save' | 'yes' | 'change' | 'cancel';

/**
 * What confirms the summary: `any` yes; only a `verb` such as "issue it", after a no or when the
 * task returns from behind another; or `none` until it has been shown again.
 */
export type Consent = 'any' | 'verb' | 'none';

/** The bot's last question. */
export interface Prompt {
  id: string;
  day: Day;
  asks: 'confirm' | 'customer' | 'price' | 'text' | 'email' | 'choice';
  consent: Consent;
  afterAside?: boolean;
  /** The user has asked for time since it was shown. */
  paused?: boolean;
  choices: { label: string; choice: Choice }[];
  actions: Action[];
}

export interface ConversationState {
  /** The first is the one under discussion; the others wait behind it. */
  tasks: Task[];
  prompt: Prompt | null;
  /** What "it" means in "send it". */
  lastDocumentId: string | null;
}

export const emptyState = (): ConversationState => ({
  tasks: [],
  prompt: null,
  lastDocumentId: null,
});
