import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {SPACING} from '../../../theme/metrics';
import {useLayout} from '../../../theme/useLayout';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {strings} from '../strings';
import {Prompt} from './Prompt';

/** The result card while there is no category. An unfinished case can be saved. */
export function PromptRow({prompt, isCompact}) {
  const canSave = useCardState(state => state.canSave);
  const {scrollToBlockingInput, openSaveDialog} = useCardActions();
  const {isNarrow} = useLayout();
  return (
    <View style={styles.row}>
      <Prompt prompt={prompt} badgeSize={isCompact || isNarrow ? 'medium' : 'large'} onPress={scrollToBlockingInput} />
      {canSave && !isNarrow && (
        <IconButton icon="bookmark-outline" size={20} label={strings.save} isFilled onPress={openSaveDialog} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
