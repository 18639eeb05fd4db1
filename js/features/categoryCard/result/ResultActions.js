import {StyleSheet, View} from 'react-native';
import {PillButton} from '../../../components/PillButton';
import {SPACING} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeProvider';
import {useLayout} from '../../../theme/useLayout';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {strings} from '../strings';

// The width per unit of text scale that "Copy impression" and "Save" need with both icons and labels.
const MIN_LABELED_WIDTH = 290;

/** Returns the props of ResultActions. A sheet renders in a portal, outside the card's context, and so passes them in. */
export function useResultActions() {
  const {copyImpression, startCase, openSaveDialog} = useCardActions();
  return {
    canCopy: useCardState(state => state.canCopy),
    canSave: useCardState(state => state.canSave),
    isCopied: useCardState(state => state.draft.isCopied),
    copyImpression,
    startCase,
    openSaveDialog,
  };
}

/** Copy, then "New case" once copied, and Save when `showsSave`. */
export function ResultActions({canCopy, canSave, isCopied, copyImpression, startCase, openSaveDialog, showsSave}) {
  const {contentWidth, isWide, isNarrow} = useLayout();
  const {totalScale} = useTheme();
  const hidesCopiedLabel = isNarrow || (isWide && totalScale > 1);
  const hidesSaveLabel = contentWidth / totalScale < MIN_LABELED_WIDTH || (isWide && showsSave);
  return (
    <View style={styles.actions}>
      {isCopied ? (
        <>
          <PillButton
            label={strings.copied}
            icon="check"
            variant="secondary"
            isIconOnly={hidesCopiedLabel}
            onPress={copyImpression}
          />
          <PillButton label={strings.newCase} onPress={startCase} style={styles.flexFill} />
        </>
      ) : (
        <PillButton
          label={strings.copyImpression}
          icon={isNarrow ? undefined : 'content-copy'}
          isDisabled={!canCopy}
          onPress={copyImpression}
          style={styles.flexFill}
        />
      )}
      {showsSave && (
        <PillButton
          label={strings.save}
          icon="bookmark-outline"
          variant="secondary"
          isIconOnly={hidesSaveLabel || isCopied}
          isDisabled={!canSave}
          onPress={openSaveDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: SPACING.sm},
  flexFill: {flex: 1},
});
