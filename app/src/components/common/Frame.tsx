import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../../styles';
import Header, {type HeaderProps} from './Header';

export interface FrameProps extends HeaderProps {
  /** Cards sit on mint. Forms and details sit on white. */
  ground?: 'mint' | 'surface';
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A header and its content, kept clear of the system's bars and the keyboard. */
export default function Frame({
  ground = 'mint',
  footer,
  children,
  ...header
}: FrameProps) {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const clear = {
    paddingTop: insets.top,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <View style={[styles.frame, clear]}>
        <Header {...header} />
        <View style={[styles.frame, {backgroundColor: colors[ground]}]}>
          {children}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: colors.surface},
  footer: {
    borderTopWidth: 1,
    borderColor: colors.line,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.md,
  },
});
