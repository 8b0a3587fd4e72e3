/** The path of a sign-in link, on this server and in the app's router. */
export const LINK_PATH = '/sign-in/verify';

/** Prefixes an app route to give a URL that opens the app. */
export const APP_URL_PREFIX = 'vernimap:/';

export function buildLinkUrl(prefix: string, token: string): string {
  return `${prefix}${LINK_PATH}?${new URLSearchParams({ token })}`;
}
