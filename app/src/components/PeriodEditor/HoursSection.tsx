import {SLOT_LENGTHS} from '@doctor-companion/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../styles';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Choices from '../common/Choices';
import IconLine from '../common/IconLine';
import Notice from '../common/Notice';
import PickerField from '../common/PickerField';
import SectionStrip from '../common/SectionStrip';
import type {SectionProps} from './sections';

/** No picker offers 24:00, so as an end 00:00 stands for it. */
const MIDNIGHT = {picked: '00:00', saved: '24:00'};

const SLOT_OPTIONS = SLOT_LENGTHS.map(value => ({value, label: String(value)}));

/** `children` go between the hours and the slot length. */
export default function HoursSection({
  fields,
  errors,
  onChange,
  children,
}: SectionProps & {children: ReactNode}) {
  const {t} = useTranslation();
  const untilMidnight = fields.dailyEnd === MIDNIGHT.saved;
  return (
    <>
      <SectionStrip title={t('period.hours')} />
      <ButtonRow>
        <PickerField
          mode="time"
          label={t('editor.from')}
          value={fields.dailyStart}
          invalid={Boolean(errors.overlap)}
          onChange={dailyStart => onChange({dailyStart})}
        />
        <PickerField
          mode="time"
          label={t('editor.until')}
          value={untilMidnight ? MIDNIGHT.picked : fields.dailyEnd}
          invalid={Boolean(errors.dailyEnd ?? errors.overlap)}
          onChange={time =>
            onChange({
              dailyEnd: time === MIDNIGHT.picked ? MIDNIGHT.saved : time,
            })
          }
        />
      </ButtonRow>
      {untilMidnight ? (
        <IconLine icon="weather-night" text={t('editor.endsAtMidnight')} />
      ) : (
        <Button
          compact
          mode="text"
          style={styles.midnight}
          icon="weather-night"
          label={t('editor.untilMidnight')}
          onPress={() => onChange({dailyEnd: MIDNIGHT.saved})}
        />
      )}
      <Notice kind="error" text={errors.dailyEnd} />
      {children}
      <Choices
        label={t('editor.slotLength')}
        options={SLOT_OPTIONS}
        value={fields.slotMinutes}
        onChange={slotMinutes => onChange({slotMinutes})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  midnight: {alignSelf: 'flex-end', marginVertical: -space.sm},
});
