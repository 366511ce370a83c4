import {feedbackSchema, type NewFeedback} from '@doctor-companion/domain';
import {list, post} from './requests';

export const feedbackRequest = () => list('/feedback', feedbackSchema);

export const fileFeedbackRequest = (fields: NewFeedback) =>
  post('/feedback', feedbackSchema, fields);
