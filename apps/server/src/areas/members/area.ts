import { memberRoutes } from '@haler/contract/members';
import { handle, type Area } from '../../platform';
import { invite, listSent, withdraw } from './invite';
import { mailInvitation } from './mail-invitation';
import { leaveCompany, listPeople, setRole } from './people';
import { accept, decline, listReceived } from './received';

export const membersArea: Area = {
  handlers: [
    handle(memberRoutes.list, async ({ scope }) => ({
      people: await listPeople(scope),
      invitations: await listSent(scope),
    })),
    handle(memberRoutes.changeRole, ({ scope, params, body }) =>
      setRole(scope, params.userId, body.role),
    ),
    handle(memberRoutes.remove, ({ scope, params }) => setRole(scope, params.userId, null)),
    handle(memberRoutes.invite, ({ scope, body }) => invite(scope, body)),
    handle(memberRoutes.withdraw, ({ scope, params }) => withdraw(scope, params.invitationId)),
    handle(memberRoutes.received, async ({ platform, user }) => ({
      items: await listReceived(platform, user),
    })),
    handle(memberRoutes.accept, ({ platform, user, params }) =>
      accept(platform, user, params.invitationId),
    ),
    handle(memberRoutes.decline, ({ platform, user, params }) =>
      decline(platform, user, params.invitationId),
    ),
    handle(memberRoutes.leave, ({ platform, user, params }) =>
      leaveCompany(platform, user.id, params.id),
    ),
  ],
  jobs: [mailInvitation],
};
