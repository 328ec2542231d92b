import * as z from 'zod';
import { requiredText } from '../fields';
import { COMPANY, route } from '../route';

const GATEWAY = `${COMPANY}/card-gateway`;

/** The keys are never sent back. */
const cardGateway = z.object({ merchantId: z.string().nullable() });
export type CardGateway = z.infer<typeof cardGateway>;

export const gatewayKeys = z.object({
  merchantId: requiredText(40).regex(/^\w+$/, 'invalid_value'),
  /** Both in PEM: the merchant's private key, and the gateway's public key. */
  privateKey: requiredText(8000),
  gatewayKey: requiredText(8000),
});
export type GatewayKeys = z.output<typeof gatewayKeys>;

export const cardRoutes = {
  get: route({
    method: 'GET',
    path: GATEWAY,
    summary: 'Whether customers can pay by card',
    access: 'read',
    response: cardGateway,
  }),
  save: route({
    method: 'PUT',
    path: GATEWAY,
    summary: 'Try the ČSOB gateway keys, and keep them if they work',
    access: 'manage',
    body: gatewayKeys,
    response: cardGateway,
  }),
  remove: route({
    method: 'DELETE',
    path: GATEWAY,
    summary: 'Stop offering card payments; those under way still finish',
    access: 'manage',
    response: 'none',
  }),
};
