import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/ThemeProvider';
import {MAX_COMPACT_TEXT_SCALE} from '../../../theme/typography';
import {useCardActions} from '../draft/CardProvider';
import {formatPromptLabel} from './describeHeadline';

/** Names what blocks the report, under a category. A press scrolls to that input. */
export function PromptStrip({prompt}) {
  const styles = useStyles();
  const {scrollToBlockingInput} = useCardActions();
  const {title, isError} = prompt;
  return (
    <Touchable
      aria-label={formatPromptLabel(prompt)}
      onPress={scrollToBlockingInput}
      style={[styles.strip, isError && styles.errorStrip]}>
      <AppText
        weight="semibold"
        color={isError ? 'error' : 'onSurface'}
        maxScale={MAX_COMPACT_TEXT_SCALE}
        style={styles.title}>
        {title}
      </AppText>
      <Icon name="arrow-up" color={isError ? 'error' : 'primary'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.surfaceVariant,
  },
  errorStrip: {backgroundColor: palette.errorContainer},
  title: {flex: 1},
}));
