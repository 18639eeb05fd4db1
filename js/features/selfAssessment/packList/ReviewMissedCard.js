import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {SPACING} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/ThemeProvider';
import {strings} from '../strings';

export function ReviewMissedCard({questionCount, onPress}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ListRow
        title={strings.reviewMissed}
        titleWeight="semibold"
        titleColor="onPrimaryContainer"
        subtitle={strings.questionCount(questionCount)}
        leading={<Icon name="refresh" size={28} color="onPrimaryContainer" />}
        icon="chevron-right"
        onPress={onPress}
      />
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {paddingVertical: SPACING.xs, backgroundColor: palette.primaryContainer},
}));
