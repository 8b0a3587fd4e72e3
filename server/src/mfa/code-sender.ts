import { DELIVERY_TIMEOUT_MS } from '../auth/delivery-timeout.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/problem.js';
import { consumeRateLimit, createSharedRateLimiter } from '../http/rate-limits.js';
import { hashToken } from '../sessions/tokens.js';
import { CODE_LIFETIME_MINUTES, generateCode } from './codes.js';

const SECONDS_PER_DAY = 86_400;

interface Recipient {
  userId: string;
  phoneNumber: string;
}

async function postMessage(gatewayUrl: string, message: { to: string; text: string }) {
  const url = new URL(gatewayUrl);
  const headers = new Headers({ 'Content-Type': 'application/json' });
  // fetch refuses a URL with credentials, so they move to a header.
  if (url.username || url.password) {
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    url.username = url.password = '';
  }
  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: JSON.stringify(message),
    redirect: 'error',
    signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) {
    // The log keeps an error's code and drops its message.
    throw Object.assign(new Error(`The SMS gateway answered with status ${response.status}`), {
      code: `HTTP_${response.status}`,
    });
  }
}

/** Returns a function that texts a new code within the SMS limits and resolves to that code. */
export function createCodeSender({ config, pool, rateLimits }: Dependencies) {
  const ipLimiter = createSharedRateLimiter(pool, 'smsPerIp', rateLimits.smsPerIp);
  const userLimiter = createSharedRateLimiter(pool, 'smsPerUser', rateLimits.smsPerUser);
  const numberLimiter = createSharedRateLimiter(pool, 'smsPerNumber', rateLimits.smsPerNumber);
  const dailyLimiter = createSharedRateLimiter(pool, 'smsPerDay', {
    points: config.smsDailyLimit,
    duration: SECONDS_PER_DAY,
  });

  return async function sendCode({ userId, phoneNumber }: Recipient, clientAddress: string) {
    const numberKey = hashToken(phoneNumber);
    await consumeRateLimit(ipLimiter, hashToken(clientAddress));
    await consumeRateLimit(userLimiter, userId);
    await consumeRateLimit(numberLimiter, numberKey);
    // Last, so that refused requests do not count against the shared daily limit.
    await consumeRateLimit(dailyLimiter, 'total');

    const code = generateCode();
    const text = `${code} is your Vernimap code. It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`;
    try {
      await postMessage(config.smsGatewayUrl, { to: phoneNumber, text });
    } catch (cause) {
      // An outage must not count against the user's or the number's rate limit.
      await Promise.all([userLimiter.reward(userId), numberLimiter.reward(numberKey)]);
      throw new HttpError(502, 'sms_failed', 'The SMS gateway did not accept the message', {
        cause,
      });
    }
    return code;
  };
}
