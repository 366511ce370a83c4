import type {Booking} from '@doctor-companion/domain';
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {memo, useState} from 'react';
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

interface Props {
  name: string;
  age: number;
  sex: Booking['patientSex'];
  phone: string;
}

function PatientFacts({name, age, sex, phone}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <SectionStrip title={t('bookingDetail.patient')} />
      <DetailRow label={t('bookingDetail.name')} value={name} />
      <DetailRow label={t('bookingDetail.age')} value={String(age)} />
      <DetailRow
        label={t('bookingDetail.sex')}
        value={t(`booking.sex.${sex}`)}
      />
      <PhoneRow number={phone} />
    </>
  );
}

export default memo(PatientFacts);
