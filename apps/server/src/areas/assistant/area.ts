import { assistantRoutes } from '@haler/contract/assistant';
import { handle, type Area } from '../../platform';
import { MCP_PATH, serveMcp } from './serve-mcp';
import { createToken, listTokens, revokeToken } from './tokens';

export const assistantArea: Area = {
  handlers: [
    handle(assistantRoutes.list, async ({ scope, platform }) => ({
      url: platform.urls.public + MCP_PATH,
      items: await listTokens(scope),
    })),
    handle(assistantRoutes.create, ({ scope, body }) => createToken(scope, body.name)),
    handle(assistantRoutes.revoke, ({ scope, params }) => revokeToken(scope, params.tokenId)),
  ],
  pages: serveMcp,
};
