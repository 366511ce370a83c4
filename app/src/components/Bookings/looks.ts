import type {Booking, BookingStatus} from '@doctor-companion/domain';
import type {Tone} from '../../styles';
import type {IconName} from '../common/Icon';

export const STATUS_TONES: Record<BookingStatus, Tone> = {
  booked: 'good',
  confirmed: 'good',
  arrived: 'underWay',
  completed: 'done',
  no_show: 'bad',
  cancelled: 'bad',
};

export const VISIT_ICONS: Record<Booking['visitType'], IconName> = {
  in_person: 'hospital-building',
  follow_up: 'history',
  video: 'video-outline',
  home: 'home-outline',
};
