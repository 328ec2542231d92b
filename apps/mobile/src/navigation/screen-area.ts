import type { Me, Membership } from '@haler/contract/account';
import type { Permission, PlanFeature } from '@haler/core';
import type { ComponentType } from 'react';
import type { TextKey } from '../i18n';
import type { Tone } from '../theme';
import type { Icon } from '../types/icon';

/** Each screen's name and parameters. An area adds its own by declaration merging. */
export interface Screens {
  Overview: undefined;
}
export type ScreenName = keyof Screens;

/** `() => import('./File')`, whose default export is the component. */
export type Loader = () => Promise<{ default: ComponentType }>;

export interface ScreenEntry {
  /** Its link, such as `/documents/:id`. Other parameters travel in the query, as text. */
  path: string;
  load: Loader;
  /** Slides up, with Cancel in place of the back arrow. */
  form?: boolean;
  /** Makes it a tab. */
  tab?: { label: TextKey; icon: Icon; order: number };
  /** Without it, the screen says that the user may only look. */
  needs?: Permission;
  /** Also opens for a user who has no company yet. */
  withoutCompany?: boolean;
  /** A browser fetches its code ahead, so that it opens with no connection. Tabs always do. */
  offline?: boolean;
}

export interface Placed {
  /** Lower comes first. */
  order: number;
  /** Hidden from roles without this permission. */
  needs?: Permission;
  /** Hidden on plans without this feature. */
  feature?: PlanFeature;
  /** Also shown to a user who has no company. */
  withoutCompany?: boolean;
  when?: (context: { me: Me; company: Membership }) => boolean;
}

export interface MenuEntry extends Placed {
  label: TextKey;
  icon: Icon;
  tone?: Tone;
  link: string;
}

export const SETTINGS_GROUPS = ['company', 'documents', 'connections', 'data', 'account'] as const;

export interface ScreenArea {
  screens: { [Name in ScreenName]?: ScreenEntry };
  drawer?: MenuEntry[];
  /** The (+) menu, which only those who may write see. */
  add?: MenuEntry[];
  settings?: (MenuEntry & { group: (typeof SETTINGS_GROUPS)[number]; hint?: TextKey })[];
  /** Cards under the Overview's to-do list. A card with nothing to say renders null. */
  overview?: (Placed & { load: Loader })[];
}
