import type { DraftProblem } from '@haler/contract/documents';
import { warningText } from '@haler/contract/register';
import { on } from '../../platform';
import { customerReviewed } from '../documents/events';
import { customerWarnings } from './warnings';

/** What the registers say of a draft's customer. It never blocks issuing. */
export const warnOnDraft = on(customerReviewed, async (scope, customer) =>
  (await customerWarnings(scope, customer)).map((warning): DraftProblem => {
    const { title, advice } = warningText(warning, scope.actor.language);
    return {
      code: `register.${warning.code}`,
      blocks: false,
      fix: 'editCustomer',
      text: `${title}. ${advice}`,
    };
  }),
);
