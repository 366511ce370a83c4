import {
  awaitsDecision,
  isUnresolved,
  type Booking,
  type ResolutionDecision,
  type ResolutionRequest,
} from '@doctor-companion/domain';
import {audit} from '../audit/record';
import type {ProviderWrite} from '../db/writes';
import {conflict} from '../http/errors';
import {coversFreeSlots} from './freeSlots';
import {notifyOfBooking} from './notices';
import {ownBooking} from './queries';
import {timeOf, toBooking, toPlatformBooking} from './rows';
import {saveBooking} from './save';
import {RESCHEDULED, notFree, saveCancelled} from './scheduling';
import type {BookingRow} from './tables';

/** The doctor may change their request until an administrator decides it. */
export async function requestResolution(
  write: ProviderWrite,
  id: string,
  request: ResolutionRequest,
): Promise<Booking> {
  const row = await ownBooking(write.db, write, id);
  if (!isUnresolved(row)) {
    throw conflict('This booking has nothing to resolve.', toBooking(row));
  }
  if (request.action === 'cancel') {
    return toBooking(
      await saveBooking(write, row, {
        resolution: 'cancel_requested',
        proposedStartAt: null,
      }),
    );
  }
  const proposed = timeOf(row, Date.parse(request.startAt));
  if (!(await coversFreeSlots(write.db, row, proposed, write.now))) {
    throw notFree();
  }
  return toBooking(
    await saveBooking(write, row, {
      resolution: 'reschedule_proposed',
      proposedStartAt: proposed.start,
    }),
  );
}

async function confirmRequest(write: ProviderWrite, row: BookingRow) {
  if (row.proposedStartAt === null) {
    await notifyOfBooking(write, 'cancellationConfirmed', row);
    return saveCancelled(write, row);
  }
  const proposed = timeOf(row, row.proposedStartAt);
  if (!(await coversFreeSlots(write.db, row, proposed, write.now))) {
    throw conflict(
      'The proposed time is no longer free. Decline it, or move the booking.',
      toPlatformBooking(row),
    );
  }
  const moved = await saveBooking(write, row, {
    ...RESCHEDULED,
    startAt: proposed.start,
    endAt: proposed.end,
  });
  await notifyOfBooking(write, 'proposalConfirmed', moved, row.startAt);
  return moved;
}

async function declineRequest(write: ProviderWrite, row: BookingRow) {
  await notifyOfBooking(
    write,
    row.proposedStartAt === null ? 'cancellationDeclined' : 'proposalDeclined',
    row,
  );
  return saveBooking(write, row, {resolution: 'none', proposedStartAt: null});
}

export async function decideResolution(
  write: ProviderWrite,
  row: BookingRow,
  {decision}: ResolutionDecision,
): Promise<BookingRow> {
  if (!awaitsDecision(row)) {
    throw conflict(
      'This booking has no proposal or request to decide.',
      toPlatformBooking(row),
    );
  }
  const confirmed = decision === 'confirm';
  await audit(write, {
    action: confirmed ? 'resolution_confirmed' : 'resolution_declined',
    providerId: row.providerId,
    facilityId: row.facilityId,
    detail: row.id,
  });
  return confirmed ? confirmRequest(write, row) : declineRequest(write, row);
}
