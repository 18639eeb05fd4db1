import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {PillButton} from '../../../components/PillButton';
import {Touchable} from '../../../components/Touchable';
import {SPACING} from '../../../theme/metrics';
import {useCardActions} from '../draft/CardProvider';
import {strings} from '../strings';
import {ResultActions, useResultActions} from './ResultActions';
import {ResultSummary} from './ResultSummary';

/** The one-row result card: badge, code and Copy, then `children`. A prompt replaces the context line and `onExpand`. */
export function CompactResult({summary, prompt, onExpand, children}) {
  const {scrollToBlockingInput} = useCardActions();
  const actions = useResultActions();
  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={prompt ? `${prompt.title}. ${summary.title}` : strings.showResult(summary.title)}
          onPress={prompt ? scrollToBlockingInput : onExpand}
          style={styles.summary}>
          <ResultSummary {...summary} context={prompt?.title ?? summary.context} isCompact>
            <Icon name={prompt ? 'arrow-up' : 'chevron-up'} color="primary" />
          </ResultSummary>
        </Touchable>
        {!actions.isCopied && (
          <PillButton
            label={strings.copyImpression}
            icon="content-copy"
            isIconOnly
            isDisabled={!actions.canCopy}
            onPress={actions.copyImpression}
          />
        )}
      </View>
      {actions.isCopied ? <ResultActions {...actions} showsSave /> : children}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  summary: {flex: 1},
});
