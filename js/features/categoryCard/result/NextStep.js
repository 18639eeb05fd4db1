import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/TextButton';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeProvider';
import {getLineHeight} from '../../../theme/typography';
import {strings} from '../strings';

const MAX_LINE_COUNT = 3;

export function NextStep({text, ...textProps}) {
  return (
    <AppText {...textProps}>
      <AppText weight="semibold">{`${strings.nextStep}  `}</AppText>
      {text}
    </AppText>
  );
}

/** Shows `text` in at most `availableLineCount` lines. When it is longer, the last line is "Show full guidance". */
export function ClampedNextStep({text, availableLineCount, onShowAll}) {
  const lineHeight = getLineHeight('body', useTheme().totalScale);
  const [textHeight, setTextHeight] = useState(0);
  const isClamped = Math.round(textHeight / lineHeight) > Math.min(availableLineCount, MAX_LINE_COUNT);
  const lineCount = Math.min(availableLineCount - Number(isClamped), MAX_LINE_COUNT);
  return (
    <View>
      {/* A scroll view lays its text out at full height, which `numberOfLines` would not report. */}
      <ScrollView scrollEnabled={false} style={{maxHeight: lineCount * lineHeight}}>
        <NextStep text={text} onLayout={({nativeEvent}) => setTextHeight(nativeEvent.layout.height)} />
      </ScrollView>
      {isClamped && (
        <TextButton
          label={strings.showFullGuidance}
          icon="chevron-right"
          onPress={onShowAll}
          style={[styles.showAll, {marginVertical: (lineHeight - MIN_TOUCH_SIZE) / 2}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  showAll: {alignSelf: 'flex-start', gap: 0},
});
