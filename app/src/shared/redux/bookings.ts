import {
  awaitsDecision,
  canChangeStatus,
  canMark,
  isActiveAt,
  isUnresolved,
  type Booking,
  type ProviderStatus,
} from '@doctor-companion/domain';
import {createSelector} from '@reduxjs/toolkit';
import {now} from '../../services/clock';
import {isOwnClientId, selectQueue, selectWaiting} from './queue/selectors';
import {discarded, enqueued, type QueuedAction} from './queue/slice';
import {selectFacilities} from './selectors';
import type {AppThunk, RootState} from './store';

export type BookingAction = Extract<QueuedAction, {bookingId: string}>;

const selectCached = (state: RootState) => state.cache.bookings.entities;

/** The server wins: a status that can no longer be reached is not drawn. */
function withAction(booking: Booking, action: BookingAction): Booking {
  if (action.kind === 'bookingNote') {
    return {...booking, providerNote: action.note};
  }
  return canChangeStatus(booking.status, action.status)
    ? {...booking, status: action.status}
    : booking;
}

/** The bookings that waiting actions will change, as they will then be. */
const selectEdited = createSelector(
  [selectCached, selectWaiting],
  (cached, actions) => {
    const edited = new Map<string, Booking>();
    for (const action of actions.filter(each => 'bookingId' in each)) {
      const booking = edited.get(action.bookingId) ?? cached[action.bookingId];
      if (booking) {
        edited.set(booking.id, withAction(booking, action));
      }
    }
    return edited;
  },
);

const selectCachedList = createSelector([selectCached], cached =>
  Object.values(cached),
);

/** Every cached booking, with the doctor's waiting actions drawn over it. */
export const selectBookings = createSelector(
  [selectCachedList, selectEdited],
  (bookings, edited) =>
    bookings.map(booking => edited.get(booking.id) ?? booking),
);

export const selectBooking = (
  state: RootState,
  id: string,
): Booking | undefined =>
  selectEdited(state).get(id) ?? selectCached(state)[id];

/** What is waiting or set aside for one booking, in the order of the taps. */
export const selectBookingActions = createSelector(
  [selectQueue, (_state: RootState, id: string) => id],
  (actions, id) =>
    actions
      .filter(action => 'bookingId' in action)
      .filter(action => action.bookingId === id),
);

export const selectUnresolvedCount = createSelector(
  [selectBookings],
  bookings => bookings.filter(isUnresolved).length,
);

export const selectEmergencyAt = (state: RootState, instant: number) =>
  Object.values(state.cache.unavailability.entities).find(record =>
    isActiveAt(record, instant),
  );

/** Whether times need their zone beside them. */
export const selectZonesDiffer = (state: RootState) =>
  new Set(selectFacilities(state).map(({timezone}) => timezone)).size > 1;

/** Whether anyone but the doctor, on this phone, had a hand in the difference. */
export function changedElsewhere(
  state: RootState,
  before: Booking,
  after: Booking,
): boolean {
  const facts = ['startAt', 'endAt', 'staffNotes', 'affectedBy'] as const;
  return (
    facts.some(fact => before[fact] !== after[fact]) ||
    // Only the doctor can put a booking up for a decision.
    (before.resolution !== after.resolution && !awaitsDecision(after)) ||
    after.history
      .slice(before.history.length)
      .some(({clientId}) => !isOwnClientId(state, clientId))
  );
}

/** Queues a status change, in place of any refused attempt at the same one. */
export const markBooking =
  (bookingId: string, status: ProviderStatus): AppThunk =>
  (dispatch, getState) => {
    const booking = selectBooking(getState(), bookingId);
    if (!booking || !canMark(booking, status, now())) {
      return;
    }
    const refused = selectBookingActions(getState(), bookingId).filter(
      action =>
        action.setAside && 'status' in action && action.status === status,
    );
    dispatch(
      enqueued({
        kind: 'bookingStatus',
        bookingId,
        status,
        expectedUpdatedAt: booking.updatedAt,
      }),
    );
    refused.forEach(({id}) => dispatch(discarded(id)));
  };
