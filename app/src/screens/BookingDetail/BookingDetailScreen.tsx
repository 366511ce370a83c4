import {
  canChangeStatus,
  isExpected,
  type Booking,
  type Facility,
} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import BookingStatusChip from '../../components/Bookings/BookingStatusChip';
import NoteText from '../../components/Bookings/NoteText';
import PatientFacts from '../../components/Bookings/PatientFacts';
import PrivateNote from '../../components/Bookings/PrivateNote';
import RefusedAction from '../../components/Bookings/RefusedAction';
import StatusActions from '../../components/Bookings/StatusActions';
import StatusHistory from '../../components/Bookings/StatusHistory';
import UpdatedBanner from '../../components/Bookings/UpdatedBanner';
import VisitFacts from '../../components/Bookings/VisitFacts';
import DetailRow from '../../components/common/DetailRow';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import SectionStrip from '../../components/common/SectionStrip';
import ResolutionPanel from '../../components/Emergency/ResolutionPanel';
import type {ScreenProps} from '../../routes/params';
import {selectBooking, selectBookingActions} from '../../shared/redux/bookings';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectFacility} from '../../shared/redux/selectors';
import MissingBooking from './MissingBooking';

function Details({booking, facility}: {booking: Booking; facility: Facility}) {
  const {t} = useTranslation();
  const actions = useAppSelector(state =>
    selectBookingActions(state, booking.id),
  );
  const refused = actions.filter(action => action.setAside);
  const waiting = actions.filter(action => !action.setAside);

  return (
    <>
      <UpdatedBanner bookingId={booking.id} />
      <Page>
        {refused.map(action => (
          <RefusedAction key={action.id} booking={booking} action={action} />
        ))}
        {booking.affectedBy !== null && (
          <>
            <SectionStrip title={t('resolution.panel')} />
            <ResolutionPanel booking={booking} timezone={facility.timezone} />
          </>
        )}
        <SectionStrip title={t('bookingDetail.visit')} />
        <DetailRow label={t('bookingDetail.status')}>
          <BookingStatusChip status={booking.status} />
        </DetailRow>
        <VisitFacts
          startAt={booking.startAt}
          endAt={booking.endAt}
          visitType={booking.visitType}
          facility={facility}
        />
        <PatientFacts
          name={booking.patientName}
          age={booking.patientAge}
          sex={booking.patientSex}
          phone={booking.patientPhone}
        />
        <SectionStrip title={t('bookingDetail.notes')} />
        <NoteText
          label={t('bookingDetail.patientNotes')}
          text={booking.patientNotes}
        />
        <NoteText
          label={t('bookingDetail.staffNotes')}
          text={booking.staffNotes}
        />
        <PrivateNote
          booking={booking}
          waiting={waiting.some(({kind}) => kind === 'bookingNote')}
        />
        <StatusHistory
          history={booking.history}
          waiting={waiting}
          timezone={facility.timezone}
        />
      </Page>
    </>
  );
}

export default function BookingDetailScreen({
  route,
}: ScreenProps<'BookingDetail'>) {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  const booking = useAppSelector(state => selectBooking(state, bookingId));
  const facility = useAppSelector(
    state => booking && selectFacility(state, booking.facilityId),
  );
  const inProgress =
    booking &&
    (isExpected(booking) || canChangeStatus(booking.status, 'completed'));

  return (
    <Screen
      needs="today"
      ground="surface"
      title={booking?.patientName ?? t('bookingDetail.title')}
      footer={
        inProgress &&
        facility && (
          <StatusActions booking={booking} timezone={facility.timezone} />
        )
      }>
      {booking && facility ? (
        <Details key={bookingId} booking={booking} facility={facility} />
      ) : (
        <MissingBooking key={bookingId} bookingId={bookingId} />
      )}
    </Screen>
  );
}
