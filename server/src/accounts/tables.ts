import type {Facility} from '@doctor-companion/domain';
import type {Generated} from 'kysely';

export interface AccountTables {
  facilities: Facility;
  providers: {
    id: string;
    username: string | null;
    email: string | null;
    fullName: string;
    specialty: string;
    licenseNumber: string;
    phone: string;
    languages: string;
    verifiedFields: string;
    passwordHash: string;
    /** Set while the password is a temporary one. */
    temporaryUntil: number | null;
    /** Set while the operator has disabled the account. */
    disabledAt: number | null;
    revision: Generated<number>;
    /** A copy older than this revision must be loaded afresh. */
    reloadBefore: Generated<number>;
  };
  /** A withdrawn row stays, as the record that the facility once had the account. */
  authorizations: {
    providerId: string;
    facilityId: string;
    withdrawnAt: number | null;
  };
  keys: {
    id: string;
    facilityId: string;
    name: string;
    role: 'staff' | 'booking';
    secretHash: string;
    createdAt: number;
  };
  sessions: {
    id: string;
    providerId: string;
    deviceName: string;
    /** Opened with a temporary password. */
    temporary: number;
    createdAt: number;
    lastUsedAt: number;
    expiresAt: number;
    endedAt: number | null;
  };
  tokenPairs: {
    accessHash: string;
    refreshHash: string;
    sessionId: string;
    /** The refresh token that minted this pair, until the pair's first use. */
    parentHash: string | null;
    accessExpiresAt: number;
    retiredAt: number | null;
  };
  /** Identifiers are hashed, since people type passwords into that field. */
  signInWaits: {
    identifierHash: string;
    address: string;
    failures: number;
    lastFailedAt: number;
  };
  signInFailures: {identifierHash: string; at: number};
  knownAddresses: {providerId: string; address: string; signedInAt: number};
  /** A spent code stays for an hour, to count the mails sent. */
  resetCodes: {
    id: string;
    providerId: string;
    codeHash: string;
    triesLeft: number;
    createdAt: number;
  };
}
