import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Illustration} from '../../../components/illustrations/Illustration';
import {strings} from '../../../components/strings';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/ThemeProvider';
import {useForm} from './FormContext';
import {isFullWidthOption, PICTURE_TILE_PADDING} from './tileLayout';

const THUMBNAIL_WIDTH = 62;
const MAX_PICTURE_WIDTH = 90;

/** One option or toggle. `gridWidth` makes it a picture tile. `role` is 'radio', 'checkbox' or 'button'. */
export function OptionTile({option, role, isSelected, gridWidth, isStretched, onPress}) {
  const styles = useStyles();
  const {showsPoints, isNarrow} = useForm();
  const {label, description, illustrationId} = option;
  const pointsText = showsPoints && option.points !== undefined ? strings.points(option.points) : undefined;
  const labelColor = isSelected ? 'onPrimaryContainer' : 'onSurface';
  const captionColor = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const controlProps = {
    role,
    'aria-label': label,
    'aria-checked': isSelected,
    accessibilityHint: [description, pointsText].filter(Boolean).join('. '),
    onPress,
  };
  const points = pointsText && (
    <AppText variant="caption" color={captionColor}>
      {pointsText}
    </AppText>
  );

  if (gridWidth) {
    const pictureWidth = Math.min(gridWidth - 2 * (PICTURE_TILE_PADDING + 1), MAX_PICTURE_WIDTH);
    const isWideTile = pictureWidth === MAX_PICTURE_WIDTH;
    return (
      <Touchable
        {...controlProps}
        style={[
          styles.tile,
          styles.pictureTile,
          isSelected && styles.selected,
          isWideTile && styles.widePictureTile,
          {width: gridWidth},
        ]}>
        <Illustration illustrationId={illustrationId} width={pictureWidth} />
        <AppText variant="caption" weight="medium" color={labelColor} style={styles.pictureLabel}>
          {label}
        </AppText>
        {points}
        {role === 'checkbox' && isSelected && (
          <View style={styles.pictureCheck}>
            <Icon name="check-bold" size={14} color="onPrimary" />
          </View>
        )}
      </Touchable>
    );
  }

  const stacksPoints = isNarrow || Boolean(illustrationId);
  const thumbnail = illustrationId && <Illustration illustrationId={illustrationId} width={THUMBNAIL_WIDTH} />;
  return (
    <Touchable
      {...controlProps}
      style={[
        styles.tile,
        styles.textTile,
        isStretched && styles.stretched,
        isFullWidthOption(option) && styles.fullWidth,
        thumbnail && styles.withThumbnail,
        isNarrow && styles.narrowTile,
        isSelected && styles.selected,
      ]}>
      {!isNarrow && thumbnail}
      <View style={styles.texts}>
        {isNarrow && thumbnail}
        <AppText weight="medium" color={labelColor}>
          {label}
        </AppText>
        {description && (
          <AppText variant="caption" color={captionColor}>
            {description}
          </AppText>
        )}
        {stacksPoints && points}
      </View>
      {!stacksPoints && points}
      {role === 'checkbox' && (
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={18}
          color={isSelected ? 'primary' : 'outline'}
        />
      )}
    </Touchable>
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
  textTile: {flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
  stretched: {flexGrow: 1},
  narrowTile: {gap: SPACING.xs, paddingLeft: SPACING.sm, paddingRight: SPACING.sm},
  fullWidth: {width: '100%'},
  withThumbnail: {paddingLeft: 6, paddingVertical: 6},
  texts: {flexGrow: 1, flexShrink: 1},
  pictureTile: {paddingTop: PICTURE_TILE_PADDING, paddingBottom: 6},
  widePictureTile: {paddingTop: 6, paddingHorizontal: PICTURE_TILE_PADDING},
  pictureLabel: {flexGrow: 1, maxWidth: '100%', marginTop: SPACING.xs, letterSpacing: -0.25, textAlign: 'center'},
  pictureCheck: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.primary,
  },
}));
