import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AnswerRow} from '../../../components/AnswerRow';
import {AppText} from '../../../components/AppText';
import {BottomSheet} from '../../../components/BottomSheet';
import {Card, ListCard} from '../../../components/Card';
import {Footer} from '../../../components/Footer';
import {ListRow} from '../../../components/ListRow';
import {RiskBadge} from '../../../components/RiskBadge';
import {SectionTitle} from '../../../components/SectionTitle';
import {SourceCard} from '../../../components/SourceCard';
import {explainResult} from '../../../engine/explainResult';
import {findChanges} from '../../../engine/findChanges';
import {formatFindingName} from '../../../engine/formatExamImpression';
import {SPACING} from '../../../theme/metrics';
import {useLayout} from '../../../theme/useLayout';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {strings} from '../strings';
import {describeChange} from './describeChange';
import {describeSummaryContent} from './describeHeadline';
import {HeadlineContent} from './HeadlineContent';
import {ImpressionPreview} from './ImpressionPreview';
import {NextStep} from './NextStep';
import {ResultActions, useResultActions} from './ResultActions';

function RowSection({title, rows}) {
  return (
    rows.length > 0 && (
      <>
        <SectionTitle>{title}</SectionTitle>
        <ListCard>{rows}</ListCard>
      </>
    )
  );
}

function renderBadgeRow({title, detail}, category) {
  const badge = <RiskBadge text={category.badgeText} riskLevel={category.riskLevel} style={styles.badge} />;
  return <ListRow key={title} accessible title={title} subtitle={detail} trailing={badge} />;
}

const renderReasonRow = reason => <AnswerRow key={reason.input.id} {...reason} />;
const renderTextRow = text => <ListRow key={text} title={text} />;

export function WhySheet() {
  const {system, draftResult, finding, result} = useCardState();
  const {openDictation, closeOverlay} = useCardActions();
  const {isNarrow, isShort} = useLayout();
  const {summary} = result;
  // Under an exam category, the reasons and changes are still those of the active finding.
  const titlePrefix = draftResult.overall
    ? `${formatFindingName(system, finding.number)} (${finding.category.displayName}) · `
    : '';
  const {reasons, adjustments, notes} = useMemo(() => explainResult(system, finding), [system, finding]);
  const changes = useMemo(() => findChanges(system, finding), [system, finding]);
  const hasSmallHeader = isNarrow || isShort;
  return (
    <BottomSheet
      label={strings.whyThisCategory}
      header={
        <View accessible role="heading" aria-level={2} style={styles.header}>
          <HeadlineContent {...describeSummaryContent(summary, hasSmallHeader)} isCompact={hasSmallHeader} />
        </View>
      }
      footer={
        <Footer>
          <ResultActions {...useResultActions()} showsSave />
        </Footer>
      }
      onDismiss={closeOverlay}>
      <Card>
        {hasSmallHeader && <AppText color="onSurfaceVariant">{`${summary.label}. ${summary.riskText}.`}</AppText>}
        <NextStep text={summary.nextStep} />
      </Card>
      {draftResult.overall && (
        <RowSection
          title={strings.rankedFindings}
          rows={draftResult.rankedFindings.map(rankedFinding =>
            renderBadgeRow({title: formatFindingName(system, rankedFinding.number)}, rankedFinding.category),
          )}
        />
      )}
      <RowSection
        title={titlePrefix + strings.whyThisCategory}
        rows={[...reasons.map(renderReasonRow), ...adjustments.map(renderTextRow)]}
      />
      <RowSection
        title={titlePrefix + strings.whatWouldChangeIt}
        rows={changes.map(change => renderBadgeRow(describeChange(change, finding.category), change.category))}
      />
      <ImpressionPreview system={system} draftResult={draftResult} onPress={openDictation} />
      <RowSection title={strings.notes} rows={notes.map(renderTextRow)} />
      <SectionTitle>{strings.source}</SectionTitle>
      <SourceCard edition={finding.edition} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  badge: {marginVertical: -SPACING.xs, marginLeft: 'auto'},
});
