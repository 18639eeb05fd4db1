import {StyleSheet, View} from 'react-native';
import {Divider} from '../../../components/Card';
import {ErrorText} from '../../../components/ErrorText';
import {SPACING} from '../../../theme/metrics';
import {SwitchRow} from './SwitchRow';

export function SwitchesStep({fields}) {
  return fields.map((field, index) => (
    <View key={field.input.id} style={field.error && styles.withError}>
      {index > 0 && <Divider />}
      <SwitchRow input={field.input} value={field.value} />
      {field.error && <ErrorText>{field.error}</ErrorText>}
    </View>
  ));
}

const styles = StyleSheet.create({
  withError: {paddingBottom: SPACING.md},
});
