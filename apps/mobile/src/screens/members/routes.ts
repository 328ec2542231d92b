import DoorOpen from 'lucide-react-native/icons/door-open';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    People: undefined;
    Invitations: undefined;
    LeaveCompany: undefined;
  }
}

export const membersScreens: ScreenArea = {
  screens: {
    People: { path: '/settings/people', load: () => import('./PeopleScreen'), needs: 'manage' },
    Invitations: {
      path: '/invitations',
      load: () => import('./InvitationsScreen'),
      withoutCompany: true,
    },
    LeaveCompany: { path: '/settings/leave', load: () => import('./LeaveScreen') },
  },
  settings: [
    {
      group: 'company',
      label: 'members:title',
      hint: 'members:hint',
      icon: UsersRound,
      link: '/settings/people',
      needs: 'manage',
      order: 40,
    },
    {
      group: 'account',
      label: 'members:leave.title',
      icon: DoorOpen,
      link: '/settings/leave',
      order: 940,
      when: ({ company }) => company.role !== 'owner',
    },
  ],
  overview: [{ order: 0, load: () => import('../../components/members/ReceivedInvitations') }],
};
