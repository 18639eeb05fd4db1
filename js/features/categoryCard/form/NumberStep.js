import {StyleSheet, View} from 'react-native';
import {Caption} from '../../../components/AppText';
import {ErrorText} from '../../../components/ErrorText';
import {SPACING} from '../../../theme/metrics';
import {NumberField} from './NumberField';
import {FieldStepFrame} from './StepFrame';
import {SwitchRow} from './SwitchRow';
import {UnitChoices} from './UnitChoices';

function renderUnitChoices({input, edit}) {
  return edit?.unitChoices && <UnitChoices key={input.id} input={input} unitChoices={edit.unitChoices} />;
}

export function NumberStep({fields: [field, ...childFields]}) {
  const childNumberFields = childFields.filter(({input}) => input.kind === 'number');
  const childToggleFields = childFields.filter(({input}) => input.kind === 'toggle');
  const hasInvalidChildField = childNumberFields.some(({error}) => error);
  return (
    <FieldStepFrame field={field} error={undefined}>
      <NumberField field={field} isBlank={hasInvalidChildField} />
      {field.error && <ErrorText>{field.error}</ErrorText>}
      {renderUnitChoices(field)}
      {childToggleFields.map(childField => (
        <SwitchRow key={childField.input.id} input={childField.input} value={childField.value} isSecondary />
      ))}
      {childNumberFields.length > 0 && (
        <View style={styles.childFields}>
          {childNumberFields.map(childField => (
            <View key={childField.input.id} style={styles.childField}>
              <Caption>{childField.input.label}</Caption>
              <NumberField field={childField} />
              {childField.error && <ErrorText>{childField.error}</ErrorText>}
            </View>
          ))}
        </View>
      )}
      {childNumberFields.map(renderUnitChoices)}
    </FieldStepFrame>
  );
}

const styles = StyleSheet.create({
  childFields: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  childField: {flexGrow: 1, flexBasis: 140, gap: SPACING.xs},
});
