import Repeat from 'lucide-react-native/icons/repeat';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Recurring: undefined;
    /** `from` is the document to repeat. */
    NewRule: { from?: string } | undefined;
    Rule: { id: string };
  }
}

export const recurringScreens: ScreenArea = {
  screens: {
    Recurring: { path: '/recurring', load: () => import('./RulesScreen') },
    NewRule: {
      path: '/recurring/new',
      load: () => import('./NewRuleScreen'),
      form: true,
      needs: 'write',
    },
    Rule: {
      path: '/recurring/:id',
      load: () => import('./RuleScreen'),
      form: true,
      needs: 'write',
    },
  },
  drawer: [{ label: 'recurring:title', icon: Repeat, link: '/recurring', order: 15 }],
};
