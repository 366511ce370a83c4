import type {
  PeriodFields,
  ProviderStatus,
  RecordKind,
} from '@doctor-companion/domain';
import {setNoteRequest, setStatusRequest} from '../../../services/api/bookings';
import {sendMessageRequest} from '../../../services/api/messages';
import {saveDraftRequest} from '../../../services/api/periods';
import type {ApiRequest} from '../../../services/http/transport';

/** What a doctor can do offline. These shapes are stored on phones. */
export type Change =
  | {
      kind: 'bookingStatus';
      bookingId: string;
      status: ProviderStatus;
      expectedUpdatedAt: string;
    }
  | {kind: 'bookingNote'; bookingId: string; note: string}
  | {kind: 'message'; threadId: string; text: string}
  | {kind: 'periodDraft'; periodId: string | null; fields: PeriodFields};

export interface Delivery {
  request: ApiRequest<{id: string; updatedAt?: string}>;
  /** Where in the cache the reply belongs. */
  into: RecordKind;
}

export function deliveryOf(change: Change): Delivery {
  switch (change.kind) {
    case 'bookingStatus':
      return {
        request: setStatusRequest(
          change.bookingId,
          change.status,
          change.expectedUpdatedAt,
        ),
        into: 'bookings',
      };
    case 'bookingNote':
      return {
        request: setNoteRequest(change.bookingId, change.note),
        into: 'bookings',
      };
    case 'message':
      return {
        request: sendMessageRequest(change.threadId, change.text),
        into: 'messages',
      };
    case 'periodDraft':
      return {
        request: saveDraftRequest(change.periodId, change.fields),
        into: 'periods',
      };
  }
}
