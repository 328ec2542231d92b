import Bugsnag, { type Event } from '@bugsnag/react-native';
import { BUGSNAG_KEY } from '../../config';

/** An error's message may quote a name or an amount, so only its class and stack leave the phone. */
function keepOnlyCode(event: Event) {
  for (const error of event.errors) error.errorMessage = '';
  event.breadcrumbs = event.breadcrumbs.filter(crumb => crumb.metadata?.source === 'haler');
  event.setUser(undefined, undefined, undefined);
  event.request = {};
}

export function startCrashReports() {
  if (!BUGSNAG_KEY) return;
  Bugsnag.start({
    onError: keepOnlyCode,
    // The client's own breadcrumbs hold console output and whole addresses.
    onBreadcrumb: crumb => crumb.metadata?.source === 'haler',
  });
}

export function noteScreen(name: string) {
  if (BUGSNAG_KEY) Bugsnag.leaveBreadcrumb(name, { source: 'haler' }, 'navigation');
}

/** Takes the route's pattern, which has no ids and no search words. */
export function noteFailedCall(
  { method, path }: { method: string; path: string },
  { status, code }: { status: number; code: string },
) {
  if (BUGSNAG_KEY)
    Bugsnag.leaveBreadcrumb(`${method} ${path}`, { source: 'haler', status, code }, 'request');
}

export function reportCrash(error: Error) {
  if (BUGSNAG_KEY) Bugsnag.notify(error);
}
