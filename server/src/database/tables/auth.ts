import type { Generated } from 'kysely';

interface SignInLinkTable {
  tokenHash: string;
  email: string;
  expiresAt: Date;
  isUsed: Generated<boolean>;
}

/** Two-factor authentication is on for a user who has a row here. */
interface MfaPhoneTable {
  userId: string;
  /** In E.164 format. */
  phoneNumber: string;
}

export type ChallengePurpose = 'sign_in' | 'enrollment' | 'reauthentication';

interface MfaChallengeTable {
  tokenHash: string;
  userId: string;
  purpose: ChallengePurpose;
  phoneNumber: string;
  codeHash: string;
  codeExpiresAt: Date;
  /** Attempts at the current code. */
  attemptCount: Generated<number>;
  /** Until this instant a new code can be requested. */
  expiresAt: Date;
}

/** A session that has just entered a code, and so may change two-factor or delete the account. */
interface ReauthenticationTable {
  sessionId: string;
  expiresAt: Date;
}

export interface AuthTables {
  signInLinks: SignInLinkTable;
  mfaPhones: MfaPhoneTable;
  mfaChallenges: MfaChallengeTable;
  reauthentications: ReauthenticationTable;
}
