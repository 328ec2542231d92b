import * as z from 'zod';
import { id, instant, requiredText } from '../fields';
import { COMPANY, route } from '../route';

export const newAssistantToken = z.object({ name: requiredText(60) });

const assistantToken = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type AssistantToken = z.infer<typeof assistantToken>;

const TOKENS = `${COMPANY}/assistant/tokens` as const;

export const assistantRoutes = {
  list: route({
    method: 'GET',
    path: TOKENS,
    summary: 'The MCP address and the caller’s tokens; an owner sees everybody’s',
    access: 'write',
    response: z.object({ url: z.string(), items: z.array(assistantToken) }),
  }),
  create: route({
    method: 'POST',
    path: TOKENS,
    summary:
      'Make a token that acts as the caller in this company. It is shown only in this answer',
    access: 'write',
    feature: 'assistant',
    body: newAssistantToken,
    response: assistantToken.extend({ token: z.string() }),
  }),
  revoke: route({
    method: 'DELETE',
    path: `${TOKENS}/:tokenId`,
    summary: 'Revoke a token',
    access: 'write',
    response: 'none',
  }),
};
