import { ROLES } from '@haler/core';
import * as z from 'zod';
import { email, id, instant } from '../fields';
import { COMPANY, route } from '../route';

export const INVITATION_DAYS = 14;

const role = z.enum(ROLES);

export const person = z.object({
  userId: id,
  email: z.string(),
  name: z.string().nullable(),
  role,
  /** Their subscription sets the plan, and they stay an owner. */
  isPayer: z.boolean(),
});
export type Person = z.infer<typeof person>;

const sentInvitation = z.object({
  id,
  email: z.string(),
  role,
  expiresAt: instant,
  expired: z.boolean(),
});
export type SentInvitation = z.infer<typeof sentInvitation>;

const receivedInvitation = z.object({
  id,
  companyName: z.string(),
  /** The inviter's address, which unlike a name is verified. */
  invitedBy: z.string(),
  role,
  expiresAt: instant,
});
export type ReceivedInvitation = z.infer<typeof receivedInvitation>;

export const memberRoutes = {
  list: route({
    method: 'GET',
    path: `${COMPANY}/members`,
    summary: 'The company’s people and open invitations',
    access: 'manage',
    response: z.object({ people: z.array(person), invitations: z.array(sentInvitation) }),
  }),
  changeRole: route({
    method: 'PATCH',
    path: `${COMPANY}/members/:userId`,
    summary: 'Change a person’s role',
    access: 'manage',
    body: z.object({ role }),
    response: 'none',
  }),
  remove: route({
    method: 'DELETE',
    path: `${COMPANY}/members/:userId`,
    summary: 'End a person’s access at once',
    access: 'manage',
    response: 'none',
  }),
  invite: route({
    method: 'POST',
    path: `${COMPANY}/invitations`,
    summary: 'Invite an address by e-mail; a repeat replaces its earlier invitation',
    access: 'manage',
    body: z.object({ email, role }),
    response: sentInvitation,
  }),
  withdraw: route({
    method: 'DELETE',
    path: `${COMPANY}/invitations/:invitationId`,
    summary: 'Withdraw an invitation',
    access: 'manage',
    response: 'none',
  }),
  received: route({
    method: 'GET',
    path: '/api/me/invitations',
    summary: 'Open invitations to the user’s address',
    access: 'user',
    response: z.object({ items: z.array(receivedInvitation) }),
  }),
  accept: route({
    method: 'POST',
    path: '/api/me/invitations/:invitationId/accept',
    summary: 'Join the company that sent an invitation',
    access: 'user',
    response: z.object({ companyId: id }),
  }),
  decline: route({
    method: 'DELETE',
    path: '/api/me/invitations/:invitationId',
    summary: 'Decline an invitation',
    access: 'user',
    response: 'none',
  }),
  leave: route({
    method: 'DELETE',
    path: '/api/me/companies/:id',
    summary: 'Leave someone else’s company',
    access: 'user',
    response: 'none',
  }),
};
