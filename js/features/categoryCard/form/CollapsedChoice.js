import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {SPACING} from '../../../theme/metrics';
import {strings} from '../strings';
import {useForm} from './FormContext';

export function CollapsedChoice({label, answer, onPress}) {
  const {isNarrow} = useForm();
  return (
    <Touchable
      aria-label={strings.changeAnswer(label, answer)}
      onPress={onPress}
      style={[styles.container, !isNarrow && styles.row]}>
      <View style={[styles.texts, !isNarrow && styles.flexFill]}>
        <AppText color="onSurfaceVariant" style={styles.text}>
          {label}
        </AppText>
        <AppText weight="semibold" style={styles.text}>
          {answer}
        </AppText>
      </View>
      <AppText weight="semibold" color="primary">
        {strings.change}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {minHeight: 52, paddingVertical: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  flexFill: {flex: 1},
  text: {maxWidth: '100%'},
});
