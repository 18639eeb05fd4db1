import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {TextButton} from '../../components/TextButton';
import {ROUTES} from '../../navigation/routes';
import {SPACING} from '../../theme/metrics';
import {strings} from './strings';

/** Renders nothing for a question that is not a practice case. */
export function OpenCaseButton({question: {systemId, inputs}}) {
  const navigation = useNavigation();
  return (
    inputs && (
      <TextButton
        label={strings.openInCard}
        icon="chevron-right"
        onPress={() => navigation.navigate(ROUTES.categoryCard, {systemId, inputs})}
        style={styles.button}
      />
    )
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -SPACING.sm},
});
