import { memberRoutes } from '@haler/contract/members';
import { ROLES, planAllowsAnother, type Role } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useApiAction, useAppForm, useCompany, useServerInfo } from '../../hooks';
import { useRoleOptions } from '../../hooks/members/useRoleOptions';
import { FormSheet, RadioField, TextField } from '../common';

const schema = object({
  email: rules.text(memberRoutes.invite.body.shape.email),
  role: rules.oneOf(ROLES),
});

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('members');
  const hasSeats = planAllowsAnother(useCompany().plan, 'members', 1);
  const role: Role = hasSeats ? 'member' : 'accountant';
  const form = useAppForm(schema, { email: '', role });
  const success = t(
    useServerInfo().data?.canSendMail === false ? 'invite.notMailed' : 'invite.sent',
  );
  const invite = useApiAction(memberRoutes.invite, { form, success });
  const send = form.handleSubmit(body => invite.mutate({ body }, { onSuccess: onClose }));
  return (
    <FormSheet
      title={t('invite.title')}
      form={form}
      action={t('invite.send')}
      busy={invite.isPending}
      onSubmit={send}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('invite.email')}
        hint={t('invite.emailHint')}
      />
      <RadioField control={form.control} name="role" label={t('role')} options={useRoleOptions()} />
    </FormSheet>
  );
}
