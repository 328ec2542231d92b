import { errorText } from '@haler/contract';
import { MAX_BOT_FILES, type BotTurn } from '@haler/contract/bot';
import { v5 as uuidFrom } from 'uuid';
import {
  AppError,
  found,
  listMemberships,
  openScope,
  type FileContent,
  type Platform,
  type Scope,
} from '../../platform';
import { loadDirectory } from '../sentences';
import { Chat } from './chat';
import { gatherFiles } from './expenses/files';
import { respond } from './respond';
import { emptyState } from './state';
import {
  conversationIdOf,
  loadConversation,
  saveTurn,
  toTurn,
  type Conversation,
  type Place,
} from './store';

const TURNS_A_MINUTE = 60;

export interface Incoming extends Place {
  /** The channel's own id of the message. The same one is answered as before, and does nothing. */
  eventId: string;
  /** The company that a new conversation starts in; the user's first unless given. */
  companyId?: string;
  text?: string;
  files?: FileContent[];
  /** Files that are uploaded already. */
  fileIds?: string[];
  button?: string;
  /** The channel has no buttons: replies number them, and a typed number presses one. */
  numbered?: boolean;
  /**
   * The question that the sender had seen: its buttons' id up to the colon, or null.
   * A yes to another one only shows the summary again.
   */
  seenPrompt?: string | null;
}

/**
 * Access is checked at every turn. Someone who has left a company, or whose client's plan has
 * lapsed, continues in the first one that still opens.
 */
async function enter(
  platform: Platform,
  { userId, companyId }: Incoming,
  known: Conversation | null,
) {
  const open = (companyId: string) =>
    openScope(platform, { userId, companyId, via: 'bot' }).catch((error: unknown) => {
      if (error instanceof AppError && ['not_found', 'plan_limit'].includes(error.code))
        return null;
      throw error;
    });
  const wanted = known?.companyId ?? companyId;
  let scope = wanted ? await open(wanted) : null;
  for (const { id } of scope ? [] : await listMemberships(platform, userId))
    scope ??= await open(id);
  return found(scope);
}

async function takeTurn(
  platform: Platform,
  incoming: Incoming,
  id: string,
  given?: Scope,
): Promise<BotTurn> {
  const turnId = uuidFrom(incoming.eventId, id);
  const { conversation, taken } = await loadConversation(platform, id, turnId);
  const scope: Scope = given
    ? { ...given, actor: { ...given.actor, via: 'bot' } }
    : await enter(platform, incoming, conversation);
  if (taken) return toTurn(taken);

  const state = conversation?.companyId === scope.companyId ? conversation.state : emptyState();
  const { seenPrompt = state.prompt?.id } = incoming;
  if (state.prompt && seenPrompt !== state.prompt.id) state.prompt.consent = 'none';
  const context = { today: scope.today(), directory: await loadDirectory(scope) };
  const chat = new Chat(scope, state, turnId, context, incoming.numbered ?? false);
  chat.speak(conversation?.language ?? scope.actor.language);
  // A channel hands over whatever it got, and PostgreSQL stores no NUL or half of a surrogate pair.
  const text = (incoming.text ?? '').replace(/[^\P{Cc}\n]|\p{Cs}/gu, ' ').trim();
  const said = { text: text.slice(0, 2000), files: [] as string[] };
  try {
    if ((incoming.files?.length ?? 0) > MAX_BOT_FILES)
      chat.say('tooManyFiles', { max: MAX_BOT_FILES });
    else {
      const files = await gatherFiles(chat.scope, incoming);
      said.files = files.map(file => file.name);
      said.text = (await respond(chat, { text, files, button: incoming.button })) ?? said.text;
    }
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    chat.replies.push({ text: errorText(error.code, chat.language, error.values) });
    // The user may not have got what they asked for, so the next yes first shows where things stand.
    if (state.prompt) state.prompt.consent = 'none';
  }

  // In the app each company has its own chat, and the app itself switches.
  const movesTo = given ? null : chat.movesTo;
  const { companyId } = scope;
  const turn = {
    id: turnId,
    conversationId: id,
    companyId,
    at: platform.clock.now(),
    said,
    replies: chat.replies,
  };
  await saveTurn(
    platform,
    {
      id,
      userId: incoming.userId,
      language: chat.language,
      companyId: movesTo ?? companyId,
      state: movesTo ? emptyState() : state,
    },
    turn,
  );
  return toTurn(turn);
}

/**
 * Answers one message from any channel. Turns of one conversation run one at a time, in all
 * processes. Call it outside a transaction. It throws `rate_limited` for a flood, and `not_found`
 * for a user with no company; every other refusal is a reply. The app passes its own `scope`.
 */
export async function converse(
  platform: Platform,
  incoming: Incoming,
  scope?: Scope,
): Promise<BotTurn> {
  await platform.limits.enforce({
    key: `bot:${incoming.userId}`,
    max: TURNS_A_MINUTE,
    seconds: 60,
  });
  const id = conversationIdOf(incoming);
  return platform.db.exclusively(`bot:${id}`, () => takeTurn(platform, incoming, id, scope));
}
