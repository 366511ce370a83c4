import {dateAt, formatMoment, timeAt} from '@doctor-companion/domain';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNow} from '../../shared/hooks/useNow';
import {useAppSelector} from '../../shared/redux/hooks';
import {
  selectSetAside,
  selectWaiting,
} from '../../shared/redux/queue/selectors';
import {
  selectHomeZone,
  selectOnline,
  selectStorageFailing,
} from '../../shared/redux/selectors';
import {colors, space} from '../../styles';
import IconLine from './IconLine';
import Touchable from './Touchable';

function OfflineBar() {
  const {t} = useTranslation();
  const now = useNow();
  const zone = useAppSelector(selectHomeZone);
  const syncedAt = useAppSelector(state => state.status.syncedAt);
  const count = useAppSelector(state => selectWaiting(state).length);
  const when = (at: number) =>
    dateAt(at, zone) === dateAt(now, zone)
      ? timeAt(at, zone)
      : formatMoment(at, zone);

  return (
    <View role="status" aria-live="polite" style={[styles.bar, styles.offline]}>
      <IconLine
        icon="cloud-off-outline"
        color={colors.text}
        text={
          syncedAt === null
            ? t('bars.offlineNever')
            : t('bars.offline', {time: when(syncedAt)})
        }
      />
      {count > 0 && (
        <IconLine
          icon="cloud-upload-outline"
          color={colors.text}
          text={t('bars.waiting', {count})}
        />
      )}
    </View>
  );
}

/** What the doctor must know about the connection and their unsent work. */
export default function StatusBars() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reviewing = useRoute().name === 'UnsentChanges';
  const online = useAppSelector(selectOnline);
  const storageFailing = useAppSelector(selectStorageFailing);
  const count = useAppSelector(state => selectSetAside(state).length);

  return (
    <>
      {!online && <OfflineBar />}
      {storageFailing && (
        <View role="alert" style={styles.bar}>
          <IconLine
            icon="content-save-alert-outline"
            color={colors.danger}
            text={t('bars.storage')}
          />
        </View>
      )}
      {count > 0 && !reviewing && (
        <Touchable
          style={styles.bar}
          onPress={() => navigation.navigate('UnsentChanges')}>
          <IconLine
            icon="alert-circle"
            color={colors.danger}
            text={t('bars.setAside', {count})}
          />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.dangerFill,
  },
  offline: {backgroundColor: colors.noticeFill},
});
