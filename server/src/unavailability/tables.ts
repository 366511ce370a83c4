import type {Unavailability} from '@doctor-companion/domain';

/** The status is not stored: it follows from `endedAt`, `endAt` and the clock. */
export interface UnavailabilityRow extends Pick<
  Unavailability,
  'id' | 'providerId' | 'reasonCategory' | 'note'
> {
  startAt: number;
  endAt: number;
  /** The `id` and `facilityId` of each booking that the record has affected. */
  affected: string;
  endedAt: number | null;
  createdAt: number;
}

export interface UnavailabilityTables {
  unavailability: UnavailabilityRow;
}
