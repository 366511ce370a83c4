import type {RecordKind} from '@doctor-companion/domain';

export type ChangeKind = RecordKind | 'profile';

export interface ChangeTables {
  /** One row for each record, holding the revision that last touched it. */
  changes: {
    providerId: string;
    kind: ChangeKind;
    recordId: string;
    revision: number;
  };
  replays: {
    callerId: string;
    clientId: string;
    requestHash: string;
    reply: string;
    createdAt: number;
  };
}
