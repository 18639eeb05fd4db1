import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Illustration} from '../../../components/illustrations/Illustration';
import {SPACING} from '../../../theme/metrics';
import {useForm} from './FormContext';
import {TileCaption, TileControl, usePointsText} from './TileControl';
import {isFullWidthOption} from './tileLayout';
import {useInputDescription} from './useInputDescription';

const THUMBNAIL_WIDTH = 58;

/** A short wrapping tile, or a full-width one with a description or thumbnail. */
export function TextTile({isStretched, ...controlProps}) {
  const {option, role, isSelected} = controlProps;
  const {isNarrow} = useForm();
  const isFullWidth = isFullWidthOption(option);
  const points = <TileCaption text={usePointsText(option)} isSelected={isSelected} />;
  const thumbnail = option.illustrationId && (
    <Illustration illustrationId={option.illustrationId} width={THUMBNAIL_WIDTH} isInsideControl />
  );
  const stacksPoints = isNarrow || Boolean(thumbnail);
  return (
    <TileControl
      {...controlProps}
      style={[
        styles.tile,
        isStretched && styles.flexGrow,
        isFullWidth && styles.fullWidth,
        thumbnail && styles.withThumbnail,
        isNarrow && styles.narrowTile,
      ]}>
      {!isNarrow && thumbnail}
      {/* In Yoga, a growing child would stretch a short tile to the whole row. */}
      <View style={[styles.texts, isFullWidth && styles.flexGrow]}>
        {isNarrow && thumbnail}
        <AppText weight="medium" color={isSelected ? 'onPrimaryContainer' : 'onSurface'}>
          {option.label}
        </AppText>
        <TileCaption text={useInputDescription(option)} isSelected={isSelected} />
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
    </TileControl>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  flexGrow: {flexGrow: 1},
  fullWidth: {width: '100%'},
  withThumbnail: {paddingLeft: 6, paddingVertical: 6},
  narrowTile: {gap: SPACING.xs, paddingLeft: SPACING.sm, paddingRight: SPACING.sm},
  texts: {flexShrink: 1},
});
