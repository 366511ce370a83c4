import {formatDate} from '@doctor-companion/domain';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {colors, iconSize, space} from '../../styles';
import Button from './Button';
import Icon from './Icon';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

export interface PickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange(value: string): void;
  disabled?: boolean;
}

/** The native picker deals in instants. Read in UTC, they are plain wall-clock values. */
const IN_UTC = {
  date: {
    toDate: (date: string) => new Date(`${date}T12:00:00Z`),
    fromDate: (picked: Date) => picked.toISOString().slice(0, 10),
  },
  time: {
    toDate: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    fromDate: (picked: Date) => picked.toISOString().slice(11, 16),
  },
};

export default function Picker({
  label,
  mode,
  value,
  onChange,
  disabled,
}: PickerProps) {
  const {t} = useTranslation();
  const [wheelOpen, setWheelOpen] = useState(false);
  const shown = mode === 'date' ? formatDate(value, 'withYear') : value;
  const picker = {
    mode,
    value: IN_UTC[mode].toDate(value),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(IN_UTC[mode].fromDate(picked)),
  };
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({...picker, is24Hour: true})
      : setWheelOpen(true);

  return (
    <>
      <Touchable
        aria-label={`${label}, ${shown}`}
        disabled={disabled}
        onPress={open}
        style={styles.button}>
        <Text variant="lead" style={styles.value}>
          {shown}
        </Text>
        <Icon
          name={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
          size={iconSize.field}
          color={colors.textMuted}
        />
      </Touchable>
      {wheelOpen && (
        <Sheet title={label} onDismiss={() => setWheelOpen(false)}>
          <DateTimePicker {...picker} display="spinner" themeVariant="light" />
          <Button
            label={t('common.done')}
            onPress={() => setWheelOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
  },
  value: {flex: 1},
});
