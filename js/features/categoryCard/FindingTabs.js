import {useCallback, useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {RiskBadge} from '../../components/RiskBadge';
import {Touchable} from '../../components/Touchable';
import {formatFindingName} from '../../engine/formatExamImpression';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/ThemeProvider';
import {MAX_FIXED_TEXT_SCALE} from '../../theme/typography';
import {useCardActions, useCardState} from './draft/CardProvider';
import {strings} from './strings';

function FindingTab({name, category, isSelected, scrollToTab, onPress}) {
  const styles = useStyles();
  const [layout, setLayout] = useState();

  useEffect(() => {
    if (isSelected && layout) {
      scrollToTab(layout);
    }
  }, [isSelected, layout, scrollToTab]);

  return (
    <Touchable
      role="tab"
      aria-label={`${name}, ${category?.badgeText ?? strings.incomplete}`}
      aria-selected={isSelected}
      style={[styles.tab, isSelected && styles.selectedTab]}
      onLayout={({nativeEvent}) => setLayout(nativeEvent.layout)}
      onPress={onPress}>
      <AppText weight="medium" color={isSelected ? 'onPrimaryContainer' : 'onSurface'} maxScale={MAX_FIXED_TEXT_SCALE}>
        {name}
      </AppText>
      <RiskBadge text={category?.badgeText} riskLevel={category?.riskLevel} />
    </Touchable>
  );
}

function TabRow() {
  const {system, draftResult, finding: activeFinding, canAddFinding} = useCardState();
  const {selectFinding, addFinding} = useCardActions();
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const scrollToTab = useCallback(({x, width}) => scrollViewRef.current?.scrollTo({x: Math.max(0, x - width / 2)}), []);
  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}>
        <View role="tablist" style={styles.tabs}>
          {draftResult.findings.map((finding, index) => {
            const isSelected = finding === activeFinding;
            return (
              <FindingTab
                key={finding.number}
                name={formatFindingName(system, finding.number)}
                category={finding.status === 'complete' ? finding.category : undefined}
                isSelected={isSelected}
                scrollToTab={scrollToTab}
                onPress={() => selectFinding(index)}
              />
            );
          })}
        </View>
      </ScrollView>
      {canAddFinding && (
        <IconButton icon="plus" label={strings.addFinding(system.findings.noun)} isFilled onPress={addFinding} />
      )}
    </View>
  );
}

/** A single finding has no tab row. */
export function FindingTabs() {
  return useCardState(state => state.draftResult.findings.length > 1) && <TabRow />;
}

const useStyles = createStylesHook(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  scrollView: {flexGrow: 0},
  tabs: {flexDirection: 'row', gap: SPACING.sm, paddingLeft: SPACING.lg},
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: 5,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.surface,
  },
  selectedTab: {borderColor: palette.primary, backgroundColor: palette.primaryContainer},
}));
