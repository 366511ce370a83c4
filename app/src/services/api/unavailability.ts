import {unavailabilitySchema} from '@doctor-companion/domain';
import {list} from './requests';

export const unavailabilityRequest = () =>
  list('/unavailability', unavailabilitySchema);
