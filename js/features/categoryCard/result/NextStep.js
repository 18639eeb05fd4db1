import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/TextButton';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeProvider';
import {getLineHeight} from '../../../theme/typography';
import {strings} from '../strings';

/** With `clampedLineCount`, shows that many lines and then "Show full guidance". */
export function NextStep({text, clampedLineCount, onShowAll}) {
  const lineHeight = getLineHeight('body', useTheme().totalScale);
  return (
    <View>
      {clampedLineCount !== 0 && (
        <AppText numberOfLines={clampedLineCount}>
          <AppText weight="semibold">{`${strings.nextStep}  `}</AppText>
          {text}
        </AppText>
      )}
      {clampedLineCount !== undefined && (
        <TextButton
          label={strings.showFullGuidance}
          onPress={onShowAll}
          style={[styles.showAll, {marginVertical: (lineHeight - MIN_TOUCH_SIZE) / 2}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  showAll: {alignSelf: 'flex-start'},
});
