import {
  formatMoment,
  type PeriodEvent,
  type ZonedPeriod,
} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles';
import Icon, {type IconName} from '../common/Icon';
import SectionStrip from '../common/SectionStrip';
import Text from '../common/Text';

const ICONS: Record<PeriodEvent['action'], IconName> = {
  created: 'pencil-circle',
  submitted: 'arrow-up-circle',
  withdrawn: 'arrow-left-circle',
  approved: 'check-circle',
  rejected: 'close-circle',
  ended: 'stop-circle',
};

/** Who did what when. */
export default function PeriodHistory({period}: {period: ZonedPeriod}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionStrip title={t('period.approval')} />
      {period.history.map(({action, at, by, byRole}, index) => (
        <View key={index} accessible style={styles.event}>
          <Icon
            name={ICONS[action]}
            color={action === 'rejected' ? colors.danger : undefined}
          />
          <View style={styles.text}>
            <Text variant="value">{t(`period.event.${action}`)}</Text>
            <Text variant="meta">{`${byRole === 'provider' ? t('period.you') : by} · ${formatMoment(Date.parse(at), period.timezone)}`}</Text>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xs,
  },
  text: {flex: 1},
});
