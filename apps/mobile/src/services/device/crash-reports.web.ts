import type * as Phone from './crash-reports';

// Bugsnag's React Native client has no browser build, and the browser reports to nobody.
const nothing = () => {};
export const startCrashReports: typeof Phone.startCrashReports = nothing;
export const noteScreen: typeof Phone.noteScreen = nothing;
export const noteFailedCall: typeof Phone.noteFailedCall = nothing;
export const reportCrash: typeof Phone.reportCrash = nothing;
