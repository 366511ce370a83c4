import {feedbackSchema} from '@doctor-companion/domain';
import {list} from './requests';

export const feedbackRequest = () => list('/feedback', feedbackSchema);
