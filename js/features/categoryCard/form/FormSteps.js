import {memo, useDeferredValue, useEffect, useEffectEvent} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {ListCard} from '../../../components/Card';
import {useCardState} from '../draft/CardProvider';
import {strings} from '../strings';
import {buildSteps} from './buildSteps';
import {FormSection} from './FormSection';
import {FormStep} from './FormStep';

const StepList = memo(function Steps({finding}) {
  const steps = buildSteps(finding);
  const listSteps = section => steps.filter(step => step.section === section);
  const sections = Object.keys(strings.sectionTitles).filter(section => listSteps(section).length > 0);
  return (
    <>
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
    </>
  );
});

/** `scheduleScroll(finding, scrollTarget)` returns a function that cancels the scroll. */
export function FormSteps({scheduleScroll}) {
  const finding = useCardState(state => state.finding);
  const scrollTarget = useCardState(state => state.draft.scrollTarget);
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  // An answer can mount or collapse many tiles, so the result paints first.
  const deferredFinding = useDeferredValue(finding);
  const scrollToTarget = useEffectEvent(() => scheduleScroll(finding, scrollTarget));

  // The viewport has its final size only once the keyboard has closed.
  useEffect(() => (scrollTarget && !isKeyboardOpen ? scrollToTarget() : undefined), [scrollTarget, isKeyboardOpen]);

  return <StepList finding={deferredFinding} />;
}
