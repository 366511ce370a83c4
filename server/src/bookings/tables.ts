import type {Booking} from '@doctor-companion/domain';

type Stored = 'startAt' | 'endAt' | 'proposedStartAt' | 'history' | 'updatedAt';

export interface BookingRow extends Omit<Booking, Stored> {
  startAt: number;
  endAt: number;
  proposedStartAt: number | null;
  history: string;
  updatedAt: number;
}

export interface BookingTables {
  bookings: BookingRow;
}
