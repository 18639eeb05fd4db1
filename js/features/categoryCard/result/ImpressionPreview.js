import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {SectionTitle} from '../../../components/SectionTitle';
import {Touchable} from '../../../components/Touchable';
import {formatExamImpression} from '../../../engine/formatExamImpression';
import {SPACING} from '../../../theme/metrics';
import {strings} from '../strings';

/** Renders nothing while a finding blocks the report. */
export function ImpressionPreview({system, draftResult, onPress}) {
  return (
    !draftResult.blockingFinding && (
      <>
        <SectionTitle>{strings.impression}</SectionTitle>
        <Touchable onPress={onPress}>
          <Card>
            <AppText>{formatExamImpression(system, draftResult)}</AppText>
            <View style={styles.hint}>
              <Icon name="format-size" size={18} color="primary" />
              <Caption weight="semibold" color="primary" style={styles.hintText}>
                {strings.openDictation}
              </Caption>
            </View>
          </Card>
        </Touchable>
      </>
    )
  );
}

const styles = StyleSheet.create({
  hint: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  hintText: {flex: 1},
});
