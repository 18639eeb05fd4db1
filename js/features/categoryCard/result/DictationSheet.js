import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../../components/AppText';
import {BottomSheet} from '../../../components/BottomSheet';
import {Card} from '../../../components/Card';
import {Footer} from '../../../components/Footer';
import {HeaderTitles} from '../../../components/HeaderTitles';
import {RiskBadge} from '../../../components/RiskBadge';
import {listImpressionParagraphs} from '../../../engine/formatExamImpression';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {strings} from '../strings';
import {ResultActions, useResultActions} from './ResultActions';

function Paragraph({paragraph: {text, nextStep, category}, heading}) {
  const nextStepStart = text.includes(nextStep) ? text.lastIndexOf(nextStep) : text.length;
  const nextStepEnd = nextStepStart + nextStep.length;
  return (
    <Card>
      {category && (
        <View style={styles.header}>
          <Caption weight="semibold" style={styles.heading}>
            {heading}
          </Caption>
          <RiskBadge text={category.badgeText} riskLevel={category.riskLevel} />
        </View>
      )}
      <AppText variant="dictation" selectable>
        {text.slice(0, nextStepStart)}
        <AppText variant="dictation" weight="semibold">
          {text.slice(nextStepStart, nextStepEnd)}
        </AppText>
        {text.slice(nextStepEnd)}
      </AppText>
    </Card>
  );
}

/** The impression in large type, to be read aloud at the workstation. */
export function DictationSheet() {
  const {system, draftResult} = useCardState();
  const {closeOverlay} = useCardActions();
  const findingCount = draftResult.findings.length;
  const subtitle =
    findingCount > 1 ? `${system.name} · ${strings.findingCount(findingCount, system.findings.noun)}` : system.name;
  const defaultHeading = findingCount > 1 ? strings.overall : system.scope;
  return (
    <BottomSheet
      isFullHeight
      label={strings.impression}
      header={<HeaderTitles title={strings.impression} subtitle={subtitle} />}
      footer={
        <Footer>
          <ResultActions {...useResultActions()} />
        </Footer>
      }
      onDismiss={closeOverlay}>
      {listImpressionParagraphs(system, draftResult).map(paragraph => {
        const heading = paragraph.findingName ?? defaultHeading;
        return <Paragraph key={heading} paragraph={paragraph} heading={heading} />;
      })}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  heading: {flex: 1},
});
