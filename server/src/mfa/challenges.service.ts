import type { ChallengePurpose } from '../database/tables/auth.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/problem.js';
import { consumeRateLimit, createSharedRateLimiter } from '../http/rate-limits.js';
import {
  type Challenge,
  claimCodeAttempt,
  createChallenge,
  deleteChallenge,
  findChallenge,
  replaceCode,
} from './challenges.repository.js';
import { createCodeSender } from './code-sender.js';
import { CODE_LIFETIME_MINUTES, matchesCodeHash, MAX_CODE_ATTEMPTS } from './codes.js';
import type { CodeSubmission } from './mfa.schemas.js';

/** What a submission is for. `userId` is omitted at sign-in, where the challenge names the user. */
interface ExpectedChallenge {
  purpose: ChallengePurpose;
  userId?: string;
}

function createExpiredChallengeError(): HttpError {
  return new HttpError(410, 'challenge_expired', 'challengeToken is expired, used or unknown');
}

export function createChallengeService(dependencies: Dependencies) {
  const { database, pool, getNow, rateLimits } = dependencies;
  const sendCode = createCodeSender(dependencies);
  const failureLimiter = createSharedRateLimiter(pool, 'codeFailures', rateLimits.codeFailures);

  async function getChallenge(challengeToken: string): Promise<Challenge> {
    const challenge = await findChallenge(database, challengeToken, getNow());
    if (!challenge) throw createExpiredChallengeError();
    return challenge;
  }

  async function checkCode({ challengeToken, code }: CodeSubmission, userId: string) {
    const codeHash = await claimCodeAttempt(database, challengeToken, getNow());
    if (!codeHash) {
      throw new HttpError(
        410,
        'code_expired',
        `code is older than ${CODE_LIFETIME_MINUTES} minutes or has had ${MAX_CODE_ATTEMPTS} attempts`,
      );
    }
    // Counting first and decrementing after a success keeps concurrent guesses within the limit.
    await consumeRateLimit(failureLimiter, userId);
    if (!matchesCodeHash(code, challengeToken, codeHash)) {
      throw new HttpError(403, 'wrong_code', 'code does not match the challenge');
    }
    await failureLimiter.reward(userId);
  }

  return {
    async start(challenge: Challenge, clientAddress: string) {
      const code = await sendCode(challenge, clientAddress);
      return { challengeToken: await createChallenge(database, challenge, code, getNow()) };
    },

    async resendCode(challengeToken: string, clientAddress: string): Promise<void> {
      const code = await sendCode(await getChallenge(challengeToken), clientAddress);
      await replaceCode(database, challengeToken, code, getNow());
    },

    /** Consumes and returns the challenge if the submitted code is right, and throws otherwise. */
    async complete(submission: CodeSubmission, expected: ExpectedChallenge): Promise<Challenge> {
      const challenge = await getChallenge(submission.challengeToken);
      const { purpose, userId = challenge.userId } = expected;
      if (challenge.purpose !== purpose || challenge.userId !== userId) {
        throw createExpiredChallengeError();
      }
      await checkCode(submission, userId);
      if (!(await deleteChallenge(database, submission.challengeToken))) {
        throw createExpiredChallengeError();
      }
      return challenge;
    },
  };
}

export type ChallengeService = ReturnType<typeof createChallengeService>;
