import {ScrollView, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Dialog, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACING} from '../theme/metrics';
import {useLayout} from '../theme/useLayout';
import {AppText} from './AppText';
import {useModalRegistration} from './ModalHost';

const MAX_WIDTH = 400;

/** Open while mounted. A portal renders `children` one commit late, so they must hold any text input state. */
export function AppDialog({title, ignoresBackdropPress, onDismiss, children}) {
  const {contentWidth, height} = useLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const maxHeight = height - insets.top - insets.bottom - keyboardHeight - 2 * SPACING.xl;
  useModalRegistration();
  return (
    <Portal>
      <Dialog
        visible
        dismissable={!ignoresBackdropPress}
        dismissableBackButton
        onDismiss={onDismiss}
        style={[styles.dialog, {width: Math.min(contentWidth, MAX_WIDTH), marginBottom: keyboardHeight}]}>
        <ScrollView keyboardShouldPersistTaps="handled" style={[styles.contentSized, {maxHeight}]}>
          <View role="dialog" aria-label={title} style={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

export function DialogActions({children}) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  dialog: {alignSelf: 'center', marginHorizontal: 0, marginTop: 0, borderRadius: RADIUS.sheet},
  contentSized: {flexGrow: 0},
  content: {gap: SPACING.md, padding: SPACING.xl, paddingTop: 0},
  actions: {gap: SPACING.sm, marginTop: SPACING.xs},
});
