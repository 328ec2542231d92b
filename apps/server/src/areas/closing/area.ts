import { closingRoutes } from '@haler/contract/closing';
import { handle, type Area } from '../../platform';
import { cancelClosing, describeClosing, startClosing } from './closing';
import { deleteAccount, deleteClosedAccounts, removeBlobs } from './delete-account';
import { closingTodos, mailClosing, remindOfClosing } from './notices';

export const closingArea: Area = {
  handlers: [
    handle(closingRoutes.get, ({ platform, user }) => describeClosing(platform, user)),
    handle(closingRoutes.start, ({ platform, user, body }) =>
      startClosing(platform, user, body.email),
    ),
    handle(closingRoutes.cancel, ({ platform, user }) => cancelClosing(platform, user)),
  ],
  jobs: [mailClosing, remindOfClosing, deleteClosedAccounts, deleteAccount, removeBlobs],
  todos: closingTodos,
};
