export const APP_SCHEME = 'tercet';

/** A share link is `<publicBaseUrl>/s/<token>`, or `tercet://s/<token>` through the app's scheme. */
export const SHARE_PATH_PREFIX = '/s/';
