import { hasPublicUrl, type Platform } from '../../platform';

/** Null on a server with no public address: a loopback link is of no use to a customer. */
export const publicLink = (
  { settings, urls }: Platform,
  { publicToken }: { publicToken: string | null },
) => (publicToken && hasPublicUrl(settings) ? `${urls.public}/i/${publicToken}` : null);
