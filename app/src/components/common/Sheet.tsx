import type {ReactNode} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, space} from '../../styles';
import Text from './Text';

interface Props {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/** A panel at the foot of the screen, over a scrim. */
export default function Sheet({title, onDismiss, children}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.outside}
        />
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: space.xl + insets.bottom},
          ]}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  outside: {flex: 1, minHeight: '15%'},
  sheet: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 430,
    borderTopStartRadius: radius.panel,
    borderTopEndRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  content: {padding: space.xl, gap: space.lg},
});
