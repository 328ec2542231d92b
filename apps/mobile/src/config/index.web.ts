export const SERVER_URL = window.location.origin;
export const BUGSNAG_KEY = '';
