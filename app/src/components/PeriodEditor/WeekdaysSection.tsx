import {WEEKDAYS, formatWeekday} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../styles';
import Field from '../common/Field';
import SectionStrip from '../common/SectionStrip';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import type {SectionProps} from './sections';

export default function WeekdaysSection({
  fields,
  errors,
  onChange,
}: SectionProps) {
  const {t} = useTranslation();
  const works = (weekday: number) => fields.weekdays.includes(weekday);
  const toggle = (tapped: number) =>
    onChange({
      weekdays: WEEKDAYS.filter(
        weekday => works(weekday) !== (weekday === tapped),
      ),
    });

  return (
    <>
      <SectionStrip title={t('period.weekdays')} />
      <Field error={errors.weekdays}>
        <View role="group" aria-label={t('period.weekdays')} style={styles.row}>
          {WEEKDAYS.map(weekday => (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={works(weekday)}
              onPress={() => toggle(weekday)}
              style={[styles.tile, works(weekday) && styles.chosen]}>
              <Text
                variant="chip"
                color={works(weekday) ? colors.onPrimary : colors.primary}>
                {formatWeekday(weekday, 'short')}
              </Text>
            </Touchable>
          ))}
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.mint,
  },
  chosen: {backgroundColor: colors.primary},
});
