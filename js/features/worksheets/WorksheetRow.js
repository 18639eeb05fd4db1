import {memo} from 'react';
import {View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText, Caption} from '../../components/AppText';
import {Divider} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {RiskBadge} from '../../components/RiskBadge';
import {Touchable} from '../../components/Touchable';
import {useContent} from '../../content/ContentProvider';
import {RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/ThemeProvider';
import {MAX_FIXED_TEXT_SCALE} from '../../theme/typography';
import {useLayout} from '../../theme/useLayout';
import {strings} from './strings';
import {describeWorksheet} from './worksheetRows';

function SwipeAction({icon, label, color, style, onPress}) {
  const styles = useStyles();
  return (
    <Touchable tabIndex={-1} onPress={onPress} style={[styles.action, style]}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="caption" weight="semibold" color={color} maxScale={MAX_FIXED_TEXT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** `actions` holds `openWorksheet`, `openMenu`, `startRename` and `deleteWorksheet`, each taking the worksheet. */
export const WorksheetRow = memo(function SwipeableRow({worksheet, isFirst, isLast, actions}) {
  const styles = useStyles();
  const {isNarrow} = useLayout();
  const {title, subtitle, badgeText} = describeWorksheet(worksheet, useContent().systemsById.get(worksheet.systemId));

  // Screen readers reach the same actions through the menu.
  const renderSwipeActions = (progress, translation, swipeable) => (
    <View aria-hidden style={styles.actions}>
      <SwipeAction
        icon="pencil-outline"
        label={strings.rename}
        color="onSurface"
        style={styles.renameAction}
        onPress={() => {
          swipeable.close();
          actions.startRename(worksheet);
        }}
      />
      <SwipeAction
        icon="trash-can-outline"
        label={strings.delete}
        color="error"
        style={styles.deleteAction}
        onPress={() => actions.deleteWorksheet(worksheet)}
      />
    </View>
  );

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderSwipeActions}
      containerStyle={[isFirst && styles.first, isLast && styles.last]}>
      <View style={styles.surface}>
        {!isFirst && <Divider />}
        <View style={styles.row}>
          {/* Unlike React Native's Pressable, this one does not fire at the end of a swipe. */}
          <Pressable
            role="button"
            onPress={() => actions.openWorksheet(worksheet)}
            style={({pressed}) => [styles.summary, isNarrow && styles.stackedSummary, pressed && styles.pressed]}>
            <RiskBadge text={badgeText} riskLevel={worksheet.riskLevel} style={styles.badge} />
            <View style={styles.texts}>
              <AppText weight="semibold">{title}</AppText>
              <Caption>{subtitle}</Caption>
            </View>
          </Pressable>
          <IconButton
            icon="dots-vertical"
            size={20}
            color="onSurfaceVariant"
            label={strings.actionsFor(title)}
            onPress={() => actions.openMenu(worksheet)}
          />
        </View>
      </View>
    </ReanimatedSwipeable>
  );
});

const useStyles = createStylesHook(palette => ({
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
  surface: {paddingHorizontal: SPACING.lg, backgroundColor: palette.surface},
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md},
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md},
  stackedSummary: {flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.xs},
  pressed: {opacity: 0.6},
  badge: {minWidth: 56},
  texts: {flexShrink: 1, maxWidth: '100%'},
  actions: {flexDirection: 'row'},
  action: {alignItems: 'center', justifyContent: 'center', gap: 2, minWidth: 76, paddingHorizontal: SPACING.sm},
  renameAction: {backgroundColor: palette.risk.neutral.fill},
  deleteAction: {backgroundColor: palette.errorContainer},
}));
