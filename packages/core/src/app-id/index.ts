/** The app's bundle id and package name. */
export const APP_ID = 'cz.haler.app';
