import type {Booking} from '@doctor-companion/domain';
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import Button from '../common/Button';
import DetailRow from '../common/DetailRow';
import Notice from '../common/Notice';
import SectionStrip from '../common/SectionStrip';

function PhoneRow({number}: {number: string}) {
  const {t} = useTranslation();
  const [failed, setFailed] = useState(false);
  const phone =
    parsePhoneNumberFromString(number)?.formatInternational() ?? number;
  return (
    <>
      <DetailRow label={t('bookingDetail.phone')}>
        <Button
          compact
          mode="text"
          icon="phone"
          label={phone}
          spokenLabel={t('bookingDetail.call', {phone})}
          onPress={() =>
            Linking.openURL(`tel:${number}`).catch(() => setFailed(true))
          }
        />
      </DetailRow>
      <Notice kind="error" text={failed && t('bookingDetail.cannotCall')} />
    </>
  );
}

export default function PatientFacts({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionStrip title={t('bookingDetail.patient')} />
      <DetailRow label={t('bookingDetail.name')} value={booking.patientName} />
      <DetailRow
        label={t('bookingDetail.age')}
        value={String(booking.patientAge)}
      />
      <DetailRow
        label={t('bookingDetail.sex')}
        value={t(`booking.sex.${booking.patientSex}`)}
      />
      <PhoneRow number={booking.patientPhone} />
    </>
  );
}
