import {AppText} from '../../../components/AppText';
import {ILLUSTRATIONS} from '../../../components/illustrations/illustrations';
import {strings} from '../../../components/strings';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, RADIUS} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/ThemeProvider';
import {useForm} from './FormContext';

export function usePointsText({points}) {
  return useForm().showsPoints && points !== undefined ? strings.points(points) : undefined;
}

/** The frame and semantics of one option or toggle. `role` is 'radio', 'checkbox' or 'button'. */
export function TileControl({option, isSelected, style, ...touchableProps}) {
  const styles = useStyles();
  const hintParts = [option.description, usePointsText(option), ILLUSTRATIONS[option.illustrationId]?.description];
  return (
    <Touchable
      aria-label={option.label}
      aria-checked={isSelected}
      accessibilityHint={hintParts.filter(Boolean).join('. ')}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

/** Renders nothing without `text`. */
export function TileCaption({text, isSelected}) {
  return (
    text && (
      <AppText variant="caption" color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}>
        {text}
      </AppText>
    )
  );
}

const useStyles = createStylesHook(palette => ({
  tile: {
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: RADIUS.tile,
  },
  selected: {borderColor: palette.primary, backgroundColor: palette.primaryContainer},
}));
