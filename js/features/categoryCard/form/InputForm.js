import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {ListCard} from '../../../components/Card';
import {SPACING} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeProvider';
import {isNarrowWidth, useLayout} from '../../../theme/useLayout';
import {strings} from '../strings';
import {buildSteps} from './buildSteps';
import {FormContext} from './FormContext';
import {FormSection} from './FormSection';
import {FormStep} from './FormStep';
import {HelpSheet} from './HelpSheet';
import {useStepScrolling} from './useStepScrolling';

// The share of the screen height between a focused field and the keyboard. It holds the field's message and the
// one-row result card.
const KEYBOARD_CLEARANCE_RATIO = 0.22;
const WIDE_KEYBOARD_CLEARANCE = 48;

/** Draws the visible inputs of one `finding`. `width` is in dp; `header` and `footer` scroll with the steps. */
export function InputForm({system, finding, scrollTarget, draftActions, width, header, footer}) {
  const {height, isWide} = useLayout();
  const {totalScale} = useTheme();
  const [help, showHelp] = useState();
  const steps = buildSteps(finding);
  const {scrollViewProps, contentRef, registerStepView} = useStepScrolling(steps, scrollTarget);
  const {showsPoints} = system;
  const form = useMemo(() => {
    const cardWidth = width - 2 * SPACING.lg;
    const isNarrow = isNarrowWidth(cardWidth, totalScale);
    return {draftActions, showsPoints, stepWidth: cardWidth - 2 * SPACING.lg, isNarrow, showHelp, registerStepView};
  }, [draftActions, showsPoints, width, totalScale, registerStepView]);
  const listSteps = section => steps.filter(step => step.section === section);
  const sections = Object.keys(strings.sectionTitles).filter(section => listSteps(section).length > 0);

  return (
    <FormContext value={form}>
      <KeyboardAwareScrollView
        bottomOffset={isWide ? WIDE_KEYBOARD_CLEARANCE : height * KEYBOARD_CLEARANCE_RATIO}
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {header}
          {listSteps('main').map(step => (
            <FormStep key={step.id} step={step} />
          ))}
          {sections.length > 0 && (
            <ListCard>
              {sections.map(section => (
                <FormSection key={section} title={strings.sectionTitles[section]} steps={listSteps(section)} />
              ))}
            </ListCard>
          )}
          {footer}
        </View>
      </KeyboardAwareScrollView>
      {help && <HelpSheet system={system} finding={finding} {...help} onDismiss={() => showHelp(undefined)} />}
    </FormContext>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl},
});
