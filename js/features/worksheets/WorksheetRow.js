import {memo, useRef} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText, Caption} from '../../components/AppText';
import {Divider} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {RiskBadge} from '../../components/RiskBadge';
import {Touchable} from '../../components/Touchable';
import {useContent} from '../../content/ContentProvider';
import {RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/ThemeProvider';
import {useLayout} from '../../theme/useLayout';
import {strings} from './strings';
import {SwipeActions} from './SwipeActions';
import {describeWorksheet} from './worksheetRows';

function RowContent({worksheet, hasDivider, onOpen, onOpenMenu}) {
  const styles = useStyles();
  const {isNarrow} = useLayout();
  const {title, subtitle, badgeText} = describeWorksheet(worksheet, useContent().systemsById.get(worksheet.systemId));
  return (
    <>
      {hasDivider && <Divider style={styles.divider} />}
      <Touchable onPress={onOpen} style={[styles.summary, isNarrow && styles.stackedSummary]}>
        <RiskBadge text={badgeText} riskLevel={worksheet.riskLevel} style={styles.badge} />
        <View style={styles.texts}>
          <AppText weight="semibold">{title}</AppText>
          <Caption>{subtitle}</Caption>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        size={20}
        color="onSurfaceVariant"
        label={strings.actionsFor(title)}
        onPress={onOpenMenu}
      />
    </>
  );
}

/** `actions` comes from `useWorksheetActions`. */
export const WorksheetRow = memo(function Row({worksheet, isFirst, isLast, isSwipeable, actions}) {
  const styles = useStyles();
  // A drag with a mouse ends in a click on the row, which must not open it.
  const isSwipedRef = useRef(false);
  const containerStyle = [styles.container, isFirst && styles.first, isLast && styles.last];
  const content = (
    <RowContent
      worksheet={worksheet}
      hasDivider={!isFirst}
      onOpen={() => !isSwipedRef.current && actions.openWorksheet(worksheet)}
      onOpenMenu={() => actions.openMenu(worksheet)}
    />
  );
  if (!isSwipeable) {
    return <View style={[containerStyle, styles.row]}>{content}</View>;
  }

  function renderActions(progress, translation, swipeable) {
    function startRename() {
      swipeable.close();
      actions.startRename(worksheet);
    }
    return <SwipeActions onRename={startRename} onDelete={() => actions.deleteWorksheet(worksheet)} />;
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableWillClose={() => (isSwipedRef.current = false)}
      containerStyle={containerStyle}
      childrenContainerStyle={styles.row}>
      {content}
    </ReanimatedSwipeable>
  );
});

const useStyles = createStylesHook(palette => ({
  container: {overflow: 'hidden'},
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    backgroundColor: palette.surface,
  },
  divider: {position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg},
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md},
  stackedSummary: {flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.xs},
  badge: {minWidth: 56},
  texts: {flexShrink: 1, maxWidth: '100%'},
}));
