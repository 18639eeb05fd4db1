import {useEffect, useMemo} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {SPACING} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeProvider';
import {isNarrowWidth, useLayout} from '../../../theme/useLayout';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {FindingActions} from './FindingActions';
import {FormContext} from './FormContext';
import {FormNotices} from './FormNotices';
import {FormSteps} from './FormSteps';
import {useStepScrolling} from './useStepScrolling';

// The fraction of the screen height between a focused field and the keyboard. It holds the field's message and the
// one-row result card.
const KEYBOARD_OFFSET_RATIO = 0.22;
const WIDE_KEYBOARD_OFFSET = 48;

function FindingForm({width}) {
  const {height, isWide} = useLayout();
  const {totalScale} = useTheme();
  const showsPoints = useCardState(state => state.system.showsPoints);
  const {endEdits} = useCardActions();
  const {scrollViewProps, contentRef, registerStepView, scheduleScroll} = useStepScrolling();
  const form = useMemo(() => {
    const cardWidth = width - 2 * SPACING.lg;
    const isNarrow = isNarrowWidth(cardWidth, totalScale);
    return {showsPoints, stepWidth: cardWidth - 2 * SPACING.lg, isNarrow, registerStepView};
  }, [showsPoints, width, totalScale, registerStepView]);

  // Android's Back hides the keyboard without blurring the field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', endEdits);
    return () => subscription.remove();
  }, [endEdits]);

  return (
    <FormContext value={form}>
      <KeyboardAwareScrollView
        bottomOffset={isWide ? WIDE_KEYBOARD_OFFSET : height * KEYBOARD_OFFSET_RATIO}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FormNotices />
          <FormSteps scheduleScroll={scheduleScroll} />
          <FindingActions />
        </View>
      </KeyboardAwareScrollView>
    </FormContext>
  );
}

/** Draws the visible inputs of the active finding, `width` dp wide. */
export function InputForm({width}) {
  const formKey = useCardState(state => `${state.formResetCount}:${state.draft.activeIndex}`);
  return <FindingForm key={formKey} width={width} />;
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl},
});
