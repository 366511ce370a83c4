import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectFacilities} from '../../shared/redux/selectors';
import Choices from './Choices';

/** A form's first `facilityId`: the only facility, or none until the doctor chooses. */
export function useOnlyFacilityId(): string {
  const [only, ...others] = useAppSelector(selectFacilities);
  return only && others.length === 0 ? only.id : '';
}

interface Props {
  value: string;
  error?: string;
  onChangeText(facilityId: string): void;
}

export default function FacilityChoice({value, error, onChangeText}: Props) {
  const {t} = useTranslation();
  const facilities = useAppSelector(selectFacilities);
  return (
    <Choices
      label={t('messages.facility')}
      options={facilities.map(({id, name}) => ({value: id, label: name}))}
      value={value}
      error={error && value === '' ? t('messages.chooseFacility') : error}
      onChange={onChangeText}
    />
  );
}
