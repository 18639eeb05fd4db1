import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../theme/metrics';
import {useLayout} from '../theme/useLayout';

/** Returns the props that give a scroll view or list the screen's margins and keyboard behavior. */
export function useScrollBodyProps({hasFooter, style} = {}) {
  const {bottomPadding} = useLayout();
  return {
    contentContainerStyle: [styles.content, !hasFooter && {paddingBottom: bottomPadding + SPACING.sm}, style],
    keyboardShouldPersistTaps: 'handled',
    onScrollBeginDrag: Keyboard.dismiss,
    // Lets a hardware keyboard scroll content that holds no control.
    tabIndex: 0,
  };
}

export function ScrollBody({hasFooter, style, ...scrollViewProps}) {
  return <ScrollView {...useScrollBodyProps({hasFooter, style})} {...scrollViewProps} />;
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
});
