import { systemScope, type Platform } from '../../../platform';
import { defineMailPurpose, mailAddress } from '../../mailbox';
import type { Link } from '../links';

export const chatMail = defineMailPurpose('chat');

export const personalAddress = async (platform: Platform, { place, userId }: Link) =>
  mailAddress(await systemScope(platform, place), chatMail, { userId });
