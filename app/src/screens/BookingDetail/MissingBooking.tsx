import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import Loading from '../../components/common/Loading';
import {bookingRequest} from '../../services/api/bookings';
import {refusalOf} from '../../services/http/failure';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {requestRecord} from '../../shared/redux/requests';
import {selectOnline} from '../../shared/redux/selectors';
import {failureText} from '../../utils/errors';

/** Fetches a booking that the cache lacks, such as one from an old notification. */
export default function MissingBooking({bookingId}: {bookingId: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const revision = useAppSelector(state => state.cache.revision);
  const [error, setError] = useState<unknown>();
  const load = useCallback(
    () =>
      dispatch(requestRecord('bookings', bookingRequest(bookingId))).catch(
        setError,
      ),
    [dispatch, bookingId],
  );
  useEffect(() => {
    load();
  }, [load, online, revision]);

  return refusalOf(error)?.status === 404 ? (
    <EmptyState icon="calendar-remove-outline" text={t('bookingDetail.gone')} />
  ) : (
    <Loading failure={error ? failureText(error) : undefined} onRetry={load} />
  );
}
