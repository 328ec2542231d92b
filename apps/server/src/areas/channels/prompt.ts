import type { BotReply } from '@haler/contract/bot';

/**
 * Names the question that a reply asks. A channel sends it along unseen, and reads it back from
 * the user's answer, so that a yes counts only for the summary that the user had before them.
 */
export const promptOf = ({ buttons }: BotReply) => buttons?.[0]?.id.split(':')[0];
