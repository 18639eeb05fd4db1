import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {SectionTitle} from '../../../components/SectionTitle';
import {useContent} from '../../../content/ContentProvider';
import {SPACING} from '../../../theme/metrics';
import {computeAccuracy} from '../progress/computeAccuracy';
import {ProgressBar} from '../ProgressBar';
import {strings} from '../strings';

function AccuracyCard({title, groups, getGroupName}) {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ListCard>
        {groups.map(({groupId, correctCount, answerCount, percentage}) => (
          <View key={groupId} accessible style={styles.group}>
            <ListRow
              title={getGroupName(groupId)}
              titleWeight="semibold"
              subtitle={strings.correctCount(correctCount, answerCount)}
              trailing={<AppText variant="heading">{strings.percentage(percentage)}</AppText>}
            />
            <ProgressBar value={correctCount} max={answerCount} />
          </View>
        ))}
      </ListCard>
    </>
  );
}

export function AccuracyList({attempts}) {
  const {packsById, systemsById} = useContent();
  const {bySystem, byTag} = useMemo(() => computeAccuracy(packsById, attempts), [packsById, attempts]);
  if (bySystem.length === 0) {
    return <EmptyState icon="chart-bar" {...strings.noAccuracy} />;
  }
  return (
    <>
      <AccuracyCard
        title={strings.bySystem}
        groups={bySystem}
        getGroupName={systemId => systemsById.get(systemId).name}
      />
      <AccuracyCard title={strings.byTag} groups={byTag} getGroupName={tag => strings.tags[tag]} />
      <Caption>{strings.accuracyMethod}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  group: {paddingBottom: SPACING.lg},
});
