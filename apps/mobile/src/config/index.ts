import settings from '../../build-settings.json';

/** The server's address, without a closing slash. */
export const SERVER_URL: string = settings.serverUrl;
export const BUGSNAG_KEY: string = settings.bugsnagKey;
