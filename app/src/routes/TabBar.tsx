import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon, {type IconName} from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import {useAppSelector} from '../shared/redux/hooks';
import {colors, radius, size, space, tabType} from '../styles';
import type {TabParams} from './params';

const ICONS: Record<keyof TabParams, IconName> = {
  Today: 'calendar-today',
  Upcoming: 'calendar-month-outline',
  Availability: 'clock-outline',
  Notifications: 'bell-outline',
  Profile: 'account-outline',
};

export default function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const unreadCount = useAppSelector(({cache}) => cache.unreadCount);

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const color = selected ? colors.primary : colors.tabIdle;
        const count = name === 'Notifications' ? unreadCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            aria-label={
              count > 0 ? t('tabs.unread', {count}) : t(`tabs.${name}`)
            }
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View>
              <Icon name={ICONS[name]} color={color} />
              {count > 0 && (
                <View style={styles.badge}>
                  <Text allowFontScaling={false} style={tabType.badge}>
                    {count > 99 ? '99+' : count}
                  </Text>
                </View>
              )}
            </View>
            <Text allowFontScaling={false} style={[tabType.label, {color}]}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minHeight: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  badge: {
    position: 'absolute',
    top: -space.sm,
    start: space.md,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
});
