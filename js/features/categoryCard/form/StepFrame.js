import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../../components/AppText';
import {ErrorText} from '../../../components/ErrorText';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme/metrics';
import {strings} from '../strings';
import {InfoButton} from './InfoButton';
import {useInputDescription} from './useInputDescription';

/** `action` is an element beside the info icon. */
const StepHeader = memo(function TitleRow({title, description, isOptional, inputs, action}) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText weight="semibold">
          {title}
          {isOptional && <Caption>{`  ${strings.optional}`}</Caption>}
        </AppText>
        {description && <Caption>{description}</Caption>}
      </View>
      {action}
      <InfoButton title={title} inputs={inputs} />
    </View>
  );
});

/** The title row, controls and error of a step. */
export function StepFrame({error, children, ...headerProps}) {
  return (
    <View style={styles.frame}>
      <StepHeader {...headerProps} />
      <View style={styles.controls}>
        {children}
        {error && <ErrorText>{error}</ErrorText>}
      </View>
    </View>
  );
}

/** A StepFrame for a step with one main field. */
export function FieldStepFrame({field: {input, isRequired, error}, ...frameProps}) {
  const inputs = useMemo(() => [input], [input]);
  return (
    <StepFrame
      title={input.label}
      description={useInputDescription(input)}
      isOptional={!isRequired && input.section === 'main'}
      inputs={inputs}
      error={error}
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: {paddingBottom: SPACING.md},
  header: {flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE},
  titles: {flex: 1, paddingVertical: SPACING.sm},
  controls: {gap: SPACING.sm},
});
