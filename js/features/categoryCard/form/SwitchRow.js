import {memo} from 'react';
import {View} from 'react-native';
import {AppText, Caption} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/ThemeProvider';
import {useCardActions} from '../draft/CardProvider';
import {useForm} from './FormContext';
import {hasHelp, InfoButton} from './InfoButton';
import {useInputDescription} from './useInputDescription';

const TRACK_WIDTH = 46;

/** The whole row is the switch. Its info icon is a sibling laid over it, since controls must not nest. */
export const SwitchRow = memo(function Row({input, value = false, isSecondary}) {
  const styles = useStyles();
  const cardActions = useCardActions();
  const {isNarrow} = useForm();
  const description = useInputDescription(input);
  const showsInfo = !isSecondary && hasHelp(input);
  return (
    <View style={isSecondary && styles.secondaryContainer}>
      <Touchable
        role="switch"
        aria-label={input.label}
        aria-checked={value}
        accessibilityHint={description}
        onPress={() => cardActions.setAnswer(input.id, !value)}
        style={[styles.row, isSecondary && styles.secondaryRow, isNarrow && styles.stackedRow]}>
        <View style={isNarrow ? styles.stackedTexts : [styles.texts, showsInfo && styles.textsBesideInfo]}>
          {isSecondary ? <Caption>{input.label}</Caption> : <AppText>{input.label}</AppText>}
          {description && <Caption>{description}</Caption>}
        </View>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      </Touchable>
      {showsInfo && (
        <View style={[styles.info, !isNarrow && styles.centeredInfo]}>
          <InfoButton title={input.label} inputs={[input]} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook(palette => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 52, paddingVertical: SPACING.sm},
  stackedRow: {flexDirection: 'column', alignItems: 'flex-end'},
  secondaryContainer: {marginVertical: -6},
  secondaryRow: {minHeight: MIN_TOUCH_SIZE},
  texts: {flex: 1},
  stackedTexts: {alignSelf: 'stretch'},
  textsBesideInfo: {marginRight: MIN_TOUCH_SIZE - SPACING.md},
  info: {position: 'absolute', right: TRACK_WIDTH + SPACING.md, bottom: 0},
  centeredInfo: {top: 0, justifyContent: 'center'},
  track: {width: TRACK_WIDTH, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.outlineVariant},
  trackOn: {alignItems: 'flex-end', backgroundColor: palette.primary},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.isDark ? palette.onSurfaceVariant : palette.surface,
  },
  thumbOn: {backgroundColor: palette.onPrimary},
}));
