import {View} from 'react-native';
import {AppText, Caption} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {RiskBadge} from '../../../components/RiskBadge';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/ThemeProvider';
import {MAX_COMPACT_TEXT_SCALE} from '../../../theme/typography';

/**
 * Shows `prompt`; `onPress` scrolls to its input. Without `badgeSize` it is a strip under a result summary.
 * An error's message is shown beside its field, so only the accessible name repeats it.
 */
export function Prompt({prompt, badgeSize, onPress}) {
  const styles = useStyles();
  const {title, detail, isError} = prompt;
  return (
    <Touchable
      aria-label={detail ? `${title}. ${detail}` : title}
      onPress={onPress}
      style={[styles.prompt, badgeSize ? styles.flexFill : styles.strip, !badgeSize && isError && styles.errorStrip]}>
      {badgeSize && <RiskBadge size={badgeSize} />}
      <View style={styles.flexFill}>
        <AppText
          variant={badgeSize && !isError ? 'heading' : 'body'}
          weight="semibold"
          color={isError ? 'error' : 'onSurface'}
          maxScale={MAX_COMPACT_TEXT_SCALE}>
          {title}
        </AppText>
        {badgeSize && !isError && <Caption maxScale={MAX_COMPACT_TEXT_SCALE}>{detail}</Caption>}
      </View>
      <Icon name="arrow-up" color={isError ? 'error' : 'primary'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  prompt: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE},
  strip: {paddingHorizontal: SPACING.md, borderRadius: RADIUS.tile, backgroundColor: palette.surfaceVariant},
  errorStrip: {backgroundColor: palette.errorContainer},
  flexFill: {flex: 1},
}));
