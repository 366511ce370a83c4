import {
  DAY_MS,
  MAX_SLOT_RANGE_DAYS,
  dateAt,
  formatDate,
  formatMoment,
  timeAt,
  type Facility,
  type Slot,
} from '@doctor-companion/domain';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/common/Button';
import Choices from '../../components/common/Choices';
import ConnectionNotice from '../../components/common/ConnectionNotice';
import EmptyState from '../../components/common/EmptyState';
import IconLine from '../../components/common/IconLine';
import Loading from '../../components/common/Loading';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import type {ScreenProps} from '../../routes/params';
import {freeTimesRequest, resolveRequest} from '../../services/api/bookings';
import {now} from '../../services/clock';
import {useRemote} from '../../shared/hooks/useRemote';
import {useTask} from '../../shared/hooks/useTask';
import {selectBooking} from '../../shared/redux/bookings';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {requestRecord} from '../../shared/redux/requests';
import {selectFacility, selectOnline} from '../../shared/redux/selectors';

const DAYS_AT_A_TIME = 9;

interface PickerProps {
  slots: Slot[];
  facility: Facility;
  chosen: string | undefined;
  onChoose(startAt: string | undefined): void;
}

function SlotPicker({
  slots,
  facility: {name, timezone},
  chosen,
  onChoose,
}: PickerProps) {
  const {t} = useTranslation();
  const [pickedDay, setPickedDay] = useState<string>();
  const [daysShown, setDaysShown] = useState(DAYS_AT_A_TIME);
  const times = useMemo(
    () =>
      slots.map(({startAt}) => ({
        value: startAt,
        label: timeAt(Date.parse(startAt), timezone),
        day: dateAt(Date.parse(startAt), timezone),
      })),
    [slots, timezone],
  );
  const days = [...new Set(times.map(time => time.day))];
  const day = days.find(date => date === pickedDay) ?? days[0];

  if (!day) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        text={t('resolution.noSlots', {days: MAX_SLOT_RANGE_DAYS})}
      />
    );
  }
  return (
    <Page>
      <IconLine
        icon="earth"
        text={t('resolution.lead', {facility: name, zone: timezone})}
      />
      <Choices
        label={t('resolution.day')}
        options={days
          .slice(0, daysShown)
          .map(value => ({value, label: formatDate(value, 'withWeekday')}))}
        value={day}
        onChange={date => {
          setPickedDay(date);
          onChoose(undefined);
        }}
      />
      {days.length > daysShown && (
        <Button
          compact
          mode="text"
          label={t('resolution.moreDays')}
          onPress={() => setDaysShown(daysShown + DAYS_AT_A_TIME)}
        />
      )}
      <Choices
        label={t('resolution.time')}
        options={times.filter(time => time.day === day)}
        value={chosen}
        onChange={onChoose}
      />
    </Page>
  );
}

export default function ProposeTimeScreen({
  navigation,
  route,
}: ScreenProps<'ProposeTime'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {bookingId} = route.params;
  const online = useAppSelector(selectOnline);
  const facility = useAppSelector(state =>
    selectFacility(state, selectBooking(state, bookingId)?.facilityId ?? ''),
  );
  const request = useMemo(() => {
    const start = now();
    return freeTimesRequest(bookingId, {
      start,
      end: start + MAX_SLOT_RANGE_DAYS * DAY_MS,
    });
  }, [bookingId]);
  const {data, failure, reload} = useRemote(request);
  const [picked, setPicked] = useState<string>();
  const sending = useTask();
  // A slot may be taken while it is chosen.
  const startAt = data?.items.find(slot => slot.startAt === picked)?.startAt;

  const propose = () =>
    startAt &&
    sending.run(async () => {
      await dispatch(
        requestRecord(
          'bookings',
          resolveRequest(bookingId, {action: 'propose', startAt}),
        ),
      );
      navigation.goBack();
    });

  return (
    <Screen
      ground="surface"
      title={t('resolution.propose')}
      footer={
        facility &&
        Boolean(data?.items.length) && (
          <>
            <ConnectionNotice failure={sending.failure} />
            <Button
              label={
                startAt
                  ? t('resolution.send', {
                      time: formatMoment(
                        Date.parse(startAt),
                        facility.timezone,
                      ),
                    })
                  : t('resolution.chooseTime')
              }
              busy={sending.busy}
              disabled={!online || !startAt}
              onPress={propose}
            />
          </>
        )
      }>
      {data && facility ? (
        <SlotPicker
          slots={data.items}
          facility={facility}
          chosen={startAt}
          onChoose={setPicked}
        />
      ) : (
        <Loading failure={failure} onRetry={reload} />
      )}
    </Screen>
  );
}
