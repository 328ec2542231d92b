import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Landmark from 'lucide-react-native/icons/landmark';
import Receipt from 'lucide-react-native/icons/receipt';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { Overview } from '@haler/contract/overview';
import { useDispatch } from 'react-redux';

import { canOpen } from '../../navigation/go';
import type { MenuEntry } from '../../navigation/screen-area';
import { useAppState } from '../../store';
import { preferencesChanged } from '../../store/slices/preferences';
import { useCompany } from '../common/useSession';

const STEPS: Record<keyof Overview['checklist'], MenuEntry> = {
  hasBankAccount: {
    order: 10,
    label: 'overview:checklist.account',
    icon: Landmark,
    link: '/settings/accounts',
  },
  hasCustomer: {
    order: 20,
    label: 'overview:checklist.customer',
    icon: UserPlus,
    link: '/customers/new',
  },
  hasIssuedDocument: {
    order: 30,
    label: 'overview:checklist.invoice',
    icon: FileText,
    link: '/documents/new',
  },
  hasSentDocument: { order: 40, label: 'overview:checklist.send', icon: Send, link: '/documents' },
  hasExpense: {
    order: 50,
    label: 'overview:checklist.expense',
    icon: Receipt,
    link: '/expenses/new',
  },
  hasLogo: { order: 60, label: 'overview:checklist.logo', icon: Image, link: '/settings/looks' },
};

export function useChecklist(facts: Overview['checklist']) {
  const dispatch = useDispatch();
  const { id } = useCompany();
  const hidden = useAppState(state => state.preferences.hiddenChecklists);
  return {
    steps: (Object.keys(STEPS) as (keyof typeof STEPS)[])
      .map(fact => ({ ...STEPS[fact], done: facts[fact] }))
      .filter(step => canOpen(step.link)),
    hidden: hidden.includes(id),
    hide: () => dispatch(preferencesChanged({ hiddenChecklists: [...hidden, id] })),
  };
}
