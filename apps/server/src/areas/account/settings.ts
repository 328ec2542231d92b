import * as z from 'zod';
import { defineSettings } from '../../platform';

export const signInSettings = defineSettings({
  OIDC_ISSUER: z.url({ protocol: /^https?$/ }).optional(),
  OIDC_CLIENT_ID: z.string().default('haler'),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_NAME: z.string().optional(),
});
