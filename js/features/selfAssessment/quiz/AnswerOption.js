import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {RADIUS, SPACING} from '../../../theme/metrics';
import {createStylesHook, useTheme} from '../../../theme/ThemeProvider';
import {strings} from '../strings';

const ANSWER_STATUS_STYLES = {
  correct: {riskLevel: 'low', icon: 'check-circle', label: strings.correctAnswer},
  incorrect: {riskLevel: 'veryHigh', icon: 'close-circle', label: strings.incorrect},
};

/** `answerStatus` is 'correct', 'incorrect' or undefined. */
export function AnswerOption({text, answerStatus, isChosen, isDisabled, onPress}) {
  const styles = useStyles();
  const {riskLevel, icon, label} = ANSWER_STATUS_STYLES[answerStatus] ?? {};
  const colors = useTheme().palette.risk[riskLevel];
  return (
    <Touchable
      role="radio"
      aria-label={label ? `${text}. ${label}` : text}
      aria-checked={isChosen}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, colors && {borderColor: colors.text, backgroundColor: colors.fill}]}>
      <AppText weight="medium" style={[styles.text, colors && {color: colors.text}]}>
        {text}
      </AppText>
      {icon && <Icon name={icon} size={20} style={{color: colors.text}} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.surface,
  },
  text: {flex: 1},
}));
