import type {
  Feedback,
  FeedbackUpdate,
  NewFeedback,
  PlatformFeedback,
} from '@doctor-companion/domain';
import {readFacility} from '../accounts/facilities';
import type {PlatformKey} from '../accounts/keys';
import {checkOwnFacility} from '../accounts/scope';
import {audit} from '../audit/record';
import {newId} from '../db/ids';
import type {ProviderWrite} from '../db/writes';
import {notify} from '../notifications/notify';
import {facilityFeedback, toFeedback} from './queries';
import type {FeedbackRow} from './tables';

const STATUS_NEWS: Record<Feedback['status'], string> = {
  submitted: 'reopened',
  in_review: 'is reviewing',
  closed: 'closed',
};

export async function fileFeedback(
  write: ProviderWrite,
  fields: NewFeedback,
): Promise<Feedback> {
  checkOwnFacility(write, fields.facilityId);
  const row: FeedbackRow = {
    ...fields,
    id: newId(),
    providerId: write.providerId,
    status: 'submitted',
    adminReply: null,
    createdAt: write.now,
  };
  await write.db.insertInto('feedback').values(row).execute();
  write.changed('feedback', row.id);
  return toFeedback(row);
}

/** An update that changes nothing tells the doctor nothing. */
export async function updateFeedback(
  write: ProviderWrite,
  key: PlatformKey,
  id: string,
  update: FeedbackUpdate,
): Promise<PlatformFeedback> {
  const before = await facilityFeedback(write.db, key, id);
  const {status, adminReply: typedReply = before.adminReply} = update;
  const adminReply = typedReply || null;
  if (status === before.status && adminReply === before.adminReply) {
    return before;
  }

  await write.db
    .updateTable('feedback')
    .set({status, adminReply})
    .where('id', '=', id)
    .execute();
  write.changed('feedback', id);

  const {providerId, facilityId} = before;
  const facility = await readFacility(write.db, facilityId);
  const replyNews = adminReply ? 'replied to' : 'took back its reply to';
  const news = status === before.status ? replyNews : STATUS_NEWS[status];
  await notify(write, {
    kind: 'feedback_update',
    refType: 'feedback',
    refId: id,
    facilityId,
    title: 'Feedback updated',
    body: `${facility.name} ${news} your ${before.type}.`,
  });
  await audit(write, {
    action: 'feedback_updated',
    providerId,
    facilityId,
    detail: `${id} ${status}`,
  });
  return {...before, status, adminReply};
}
