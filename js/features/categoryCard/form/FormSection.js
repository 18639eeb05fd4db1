import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatAnswer} from '../../../components/formatAnswer';
import {AppText, Caption} from '../../../components/AppText';
import {Divider} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {isAnswered} from '../../../engine/inputValues';
import {SPACING} from '../../../theme/metrics';
import {isBlockingField} from './buildSteps';
import {FormStep} from './FormStep';

function summarizeAnswers(fields) {
  return fields
    .filter(field => isAnswered(field.value))
    .map(({input, value}) => (input.kind === 'toggle' ? input.label : formatAnswer(input, value)))
    .join(', ');
}

/** Starts open when it holds a value, and stays open while it holds a missing or invalid input. */
export function FormSection({title, steps}) {
  const fields = steps.flatMap(step => step.fields);
  const summary = summarizeAnswers(fields);
  const [isOpen, setIsOpen] = useState(summary !== '');
  if (!isOpen && fields.some(isBlockingField)) {
    setIsOpen(true);
  }
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <View style={styles.texts}>
          <AppText weight="semibold">{title}</AppText>
          {!isOpen && summary !== '' && <Caption style={styles.summary}>{summary}</Caption>}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color="onSurfaceVariant" />
      </Touchable>
      {isOpen &&
        steps.map(step => (
          <View key={step.id}>
            <Divider />
            <FormStep step={step} />
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 48, paddingVertical: SPACING.md},
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  summary: {maxWidth: '100%'},
});
