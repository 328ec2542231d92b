import { accountErrors } from './account/errors';
import { commonErrors } from './common/errors';

export const ERRORS = {
  ...accountErrors,
  ...commonErrors,
};
