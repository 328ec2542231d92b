import { PLANS, ROLES, UI_LANGUAGES } from '@haler/core';
import * as z from 'zod';
import { id, instant, text } from '../fields';
import { route } from '../route';

export const PHONE_REDIRECT_URI = 'cz.haler.auth:/callback';
export const WEB_REDIRECT_PATH = '/signed-in';

export const serverInfo = z.object({
  /** Where the provider button leads. */
  signIn: z.object({
    issuer: z.string(),
    authorizationEndpoint: z.string(),
    tokenEndpoint: z.string(),
    clientId: z.string(),
    scopes: z.array(z.string()),
    /** The operator's provider; null for the built-in e-mailed code. */
    providerName: z.string().nullable(),
  }),
  /** False when mail only reaches the server's local outbox. */
  canSendMail: z.boolean(),
  /** False when the server has no address that a customer could open. */
  hasPublicAddress: z.boolean(),
  /** The made-up accounts of a demo server; null on a real one. */
  demo: z.array(z.object({ email: z.string(), label: z.string() })).nullable(),
});
export type ServerInfo = z.infer<typeof serverInfo>;

export const membership = z.object({
  id,
  name: z.string(),
  role: z.enum(ROLES),
  plan: z.enum(PLANS),
  /** The limit that this company, or this user, is beyond since a larger plan ended. */
  pausedBy: z.enum(['companies', 'members']).nullable(),
});
export type Membership = z.infer<typeof membership>;

export const me = z.object({
  id,
  email: z.string(),
  name: z.string().nullable(),
  uiLanguage: z.enum(UI_LANGUAGES),
  /** The plan of the companies that this user owns. */
  plan: z.enum(PLANS),
  companies: z.array(membership),
});
export type Me = z.infer<typeof me>;

export const device = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  lastUsedAt: instant,
  current: z.boolean(),
});
export type Device = z.infer<typeof device>;

const session = z.object({ token: z.string(), me });

export const accountRoutes = {
  serverInfo: route({
    method: 'GET',
    path: '/api/server',
    summary: 'How to sign in, and what this server can do',
    access: 'public',
    response: serverInfo,
  }),
  signIn: route({
    method: 'POST',
    path: '/api/sessions',
    summary: 'Exchange the provider’s authorization code for a session token',
    access: 'public',
    body: z.object({
      code: text(4000),
      codeVerifier: text(128),
      redirectUri: text(500),
      deviceName: text(100).default(''),
      /** Becomes the language of a new user. */
      uiLanguage: z.enum(UI_LANGUAGES).optional(),
    }),
    response: session,
  }),
  signInToDemo: route({
    method: 'POST',
    path: '/api/sessions/demo',
    summary: 'Enter a made-up account of a demo server',
    access: 'public',
    body: z.object({ email: text(254) }),
    response: session,
  }),
  signOut: route({
    method: 'DELETE',
    path: '/api/session',
    summary: 'Revoke the token of this call',
    access: 'user',
    response: 'none',
  }),
  listDevices: route({
    method: 'GET',
    path: '/api/sessions',
    summary: 'List signed-in devices',
    access: 'user',
    response: z.object({ items: z.array(device) }),
  }),
  signOutDevice: route({
    method: 'DELETE',
    path: '/api/sessions/:sessionId',
    summary: 'Sign a device out',
    access: 'user',
    response: 'none',
  }),
  getMe: route({
    method: 'GET',
    path: '/api/me',
    summary: 'The signed-in user and their companies',
    access: 'user',
    response: me,
  }),
  updateMe: route({
    method: 'PATCH',
    path: '/api/me',
    summary: 'Change the user’s name or language',
    access: 'user',
    body: z.object({ name: text(100).nullish(), uiLanguage: z.enum(UI_LANGUAGES).optional() }),
    response: me,
  }),
};
