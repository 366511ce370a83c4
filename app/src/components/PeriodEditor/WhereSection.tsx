import type {Facility} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectFacilities} from '../../shared/redux/selectors';
import Button from '../common/Button';
import Choices from '../common/Choices';
import IconLine from '../common/IconLine';
import Notice from '../common/Notice';
import SectionStrip from '../common/SectionStrip';
import type {SectionProps} from './sections';

export default function WhereSection({
  fields,
  errors,
  onChange,
  facility,
}: SectionProps & {facility: Facility}) {
  const {t} = useTranslation();
  const facilities = useAppSelector(selectFacilities);
  // A change to an approved period stays at that period's facility.
  const offered = fields.replacesId ? [facility] : facilities;
  return (
    <>
      <SectionStrip title={t('editor.where')} />
      <Choices
        hideLabel
        label={t('editor.facility')}
        error={errors.facilityId}
        options={offered.map(({id, name}) => ({value: id, label: name}))}
        value={fields.facilityId}
        onChange={facilityId => onChange({facilityId})}
      />
      <IconLine
        icon="earth"
        text={t('editor.zone', {zone: facility.timezone})}
      />
      <Notice kind="error" text={errors.replacesId}>
        <Button
          compact
          mode="outlined"
          label={t('impact.separate')}
          onPress={() => onChange({replacesId: null})}
        />
      </Notice>
    </>
  );
}
