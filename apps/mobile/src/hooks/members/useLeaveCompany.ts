import { memberRoutes } from '@haler/contract/members';
import { call, go, useAction } from '..';
import { reloadUser } from '../../services/session';

export const useLeaveCompany = (id: string) =>
  useAction(async () => {
    await call(memberRoutes.leave, { params: { id } });
    await reloadUser();
    go.restart('/');
  });
