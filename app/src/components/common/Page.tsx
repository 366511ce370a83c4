import type {Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {space} from '../../styles';

/** Scrolling content with the page's gutters. A list takes `pageStyles.content` instead. */
export default function Page(props: ScrollViewProps & {ref?: Ref<ScrollView>}) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageStyles.content}
      {...props}
    />
  );
}

export const pageStyles = StyleSheet.create({
  content: {flexGrow: 1, padding: space.lg, gap: space.md},
});
