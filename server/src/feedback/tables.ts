import type {Feedback} from '@doctor-companion/domain';

export interface FeedbackRow extends Omit<Feedback, 'createdAt'> {
  createdAt: number;
}

export interface FeedbackTables {
  feedback: FeedbackRow;
}
