import {useEffect} from 'react';
import {ScrollView, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Modal, Portal} from 'react-native-paper';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeProvider';
import {useLayout} from '../theme/useLayout';
import {IconButton} from './IconButton';
import {useModalRegistration} from './ModalHost';
import {useScrollBodyProps} from './ScrollBody';
import {strings} from './strings';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 80;
const DRAG_THRESHOLD = 10;
const TIMING = {duration: ANIMATION_DURATION_MS};

function SheetPanel({label, header, footer, isFullHeight, onDismiss, children}) {
  const styles = useStyles();
  const maxHeight = useLayout().height - useSafeAreaInsets().top - SPACING.xs;
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: DRAG_THRESHOLD,
    onUpdate: ({translationY}) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({translationY}) =>
      translationY > DISMISS_DISTANCE ? onDismiss() : offset.set(withTiming(0, TIMING)),
  });

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      style={[styles.panel, isFullHeight ? {height: maxHeight} : {maxHeight}, offsetStyle]}>
      <View>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={styles.handle} />
            <View style={styles.header}>{header}</View>
          </View>
        </GestureDetector>
        <IconButton icon="close" label={strings.close} onPress={onDismiss} style={styles.closeButton} />
      </View>
      <ScrollView {...useScrollBodyProps({hasFooter: Boolean(footer)})} style={!isFullHeight && styles.contentSized}>
        {children}
      </ScrollView>
      {footer}
    </Animated.View>
  );
}

/** Open while mounted. Back, the backdrop, the close button and a downward drag of `header` call `onDismiss`. */
export function BottomSheet(panelProps) {
  const styles = useStyles();
  const width = Math.min(useLayout().width, MAX_CONTENT_WIDTH);
  useModalRegistration();
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={strings.dismiss}
        onDismiss={panelProps.onDismiss}
        style={styles.wrapper}
        contentContainerStyle={[styles.container, {width}]}>
        <SheetPanel {...panelProps} />
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook(palette => ({
  wrapper: {justifyContent: 'flex-end', marginBottom: 0, overflow: 'hidden'},
  container: {alignSelf: 'center', shadowOpacity: 0},
  panel: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.background,
    boxShadow: `0 0 0 1px ${palette.outlineVariant}`,
  },
  contentSized: {flexGrow: 0},
  dragArea: {paddingVertical: SPACING.sm},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outlineVariant,
  },
  header: {justifyContent: 'center', minHeight: 44, marginTop: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: 56},
  closeButton: {position: 'absolute', top: 20, right: SPACING.sm},
}));
