/** Shorter than the app's 10 s request timeout, so that the app can name the failed service. */
export const DELIVERY_TIMEOUT_MS = 7000;
