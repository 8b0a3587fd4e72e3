import { once } from 'node:events';
import { createTransport } from 'nodemailer';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/problem.js';
import { consumeRateLimit, createSharedRateLimiter } from '../http/rate-limits.js';
import { hashToken } from '../sessions/tokens.js';
import { DELIVERY_TIMEOUT_MS } from './delivery-timeout.js';
import { buildLinkUrl } from './link-url.js';
import { createLink } from './links.repository.js';
import { composeSignInMail } from './sign-in-mail.js';

/** Nodemailer's timeouts apply to each SMTP step, so a slow server can outlast all of them. */
async function rejectAfterTimeout(): Promise<never> {
  const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
  await once(signal, 'abort');
  throw signal.reason;
}

/** Returns a function that mails a sign-in link, without regard to whether the account exists. */
export function createLinkSender({ config, database, pool, getNow, rateLimits }: Dependencies) {
  const ipLimiter = createSharedRateLimiter(pool, 'linksPerIp', rateLimits.linksPerIp);
  const emailLimiter = createSharedRateLimiter(pool, 'linksPerEmail', rateLimits.linksPerEmail);
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: DELIVERY_TIMEOUT_MS,
    greetingTimeout: DELIVERY_TIMEOUT_MS,
    socketTimeout: DELIVERY_TIMEOUT_MS,
  });

  return async function sendLink(email: string, clientAddress: string): Promise<void> {
    await consumeRateLimit(ipLimiter, hashToken(clientAddress));
    await consumeRateLimit(emailLimiter, hashToken(email));
    const token = await createLink(database, email, getNow());
    const mail = composeSignInMail(buildLinkUrl(config.publicUrl, token));
    try {
      const delivery = transport.sendMail({ from: config.mailFrom, to: email, ...mail });
      await Promise.race([delivery, rejectAfterTimeout()]);
    } catch (cause) {
      // An outage must not count against the address's rate limit.
      await emailLimiter.reward(hashToken(email));
      throw new HttpError(502, 'mail_failed', 'The SMTP server did not accept the message', {
        cause,
      });
    }
  };
}
