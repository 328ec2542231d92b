import type { BotButton, BotCard, BotReply } from '@haler/contract/bot';
import { fill, formatDay, formatMoney, type Day, type Minor, type UiLanguage } from '@haler/core';
import type { SentenceContext } from '@haler/reading/sentence';
import { v5 as uuidFrom } from 'uuid';
import type { Scope } from '../../platform';
import type { Action, ConversationState, Prompt, Task } from './state';
import { TEXTS, type TextKey } from './texts';

const STYLES: Record<Action, BotButton['style']> = {
  issue: 'primary',
  save: 'primary',
  yes: 'primary',
  send: 'secondary',
  change: 'secondary',
  cancel: 'quiet',
};

/** How many unfinished things a conversation remembers. */
const MOST_TASKS = 20;

type Question = Pick<Prompt, 'asks'> & Partial<Pick<Prompt, 'consent' | 'choices' | 'actions'>>;

/** One turn being answered: who speaks, what is open, and the replies so far. */
export class Chat {
  readonly replies: BotReply[] = [];
  /** Set when the conversation moves to another company. */
  movesTo: string | null = null;

  constructor(
    public scope: Scope,
    readonly state: ConversationState,
    readonly turnId: string,
    readonly context: SentenceContext,
    /** The channel has no buttons, so their numbers are typed. */
    readonly numbered: boolean,
  ) {}

  get language(): UiLanguage {
    return this.scope.actor.language;
  }

  speak(language: UiLanguage) {
    this.scope = { ...this.scope, actor: { ...this.scope.actor, language } };
  }

  get task(): Task | undefined {
    return this.state.tasks[0];
  }

  start(...tasks: Task[]) {
    this.state.tasks = [...tasks, ...this.state.tasks].slice(0, MOST_TASKS);
  }

  drop(task: Task) {
    this.state.tasks = this.state.tasks.filter(one => one !== task);
    this.state.prompt = null;
  }

  /** The same in a turn that is repeated after a crash, so nothing is made twice. */
  newId = (purpose: string) => uuidFrom(purpose, this.turnId);

  text = (key: TextKey, values?: Record<string, string | number>) =>
    fill(TEXTS[key][this.language], values);
  money = (amount: Minor, currency: string) =>
    formatMoney(amount, currency, this.language, { short: true });
  day = (day: Day) => formatDay(day, this.language);

  say(key: TextKey, values?: Record<string, string | number>) {
    this.replies.push({ text: this.text(key, values) });
  }

  /** Replies with a question, which replaces any earlier one and its buttons. */
  ask(reply: BotReply, { asks, consent = 'any', choices = [], actions = [] }: Question) {
    const id = this.newId(`prompt ${this.replies.length}`).slice(0, 13);
    this.state.prompt = { id, day: this.scope.today(), asks, consent, choices, actions };
    const buttons = this.buttonsOf(this.state.prompt);
    const listed = this.numbered && asks === 'confirm' ? buttons : choices;
    const text = [reply.text, ...listed.map(({ label }, i) => `${i + 1}. ${label}`)].join('\n');
    this.replies.push({ ...reply, text, buttons });
  }

  /** The app offers only the newest answer's buttons, so a question that stays open brings its own along. */
  keepButtons() {
    const [{ prompt }, last] = [this.state, this.replies.at(-1)];
    if (prompt && last && !this.numbered && !this.replies.some(reply => reply.buttons))
      last.buttons = this.buttonsOf(prompt);
  }

  private buttonsOf({ id, choices, actions }: Prompt): BotButton[] {
    return [
      ...choices.map(({ label }, i) => ({ id: `${id}:${i}`, label, style: 'secondary' as const })),
      ...actions.map(action => ({
        id: `${id}:${action}`,
        label: this.text(`${action}Button`),
        style: STYLES[action],
      })),
    ];
  }
}

function cardText({ title, subtitle, rows, total, warnings, footer }: BotCard): string {
  const figures = [...rows, ...(total ? [total] : [])].map(
    ({ label, value }) => `${label}: ${value}`,
  );
  const heading = [title, subtitle].filter(Boolean).join(' · ');
  return [heading, ...figures, ...warnings.map(warning => `⚠ ${warning}`), footer]
    .filter(Boolean)
    .join('\n');
}

export const cardReply = (card: BotCard): BotReply => ({ text: cardText(card), card });
