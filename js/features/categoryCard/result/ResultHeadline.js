import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {PillButton} from '../../../components/PillButton';
import {Touchable} from '../../../components/Touchable';
import {SPACING} from '../../../theme/metrics';
import {MAX_FIXED_TEXT_SCALE} from '../../../theme/typography';
import {useLayout} from '../../../theme/useLayout';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {strings} from '../strings';
import {describeHeadline} from './describeHeadline';
import {HeadlineContent} from './HeadlineContent';

function HeadlineButton({isCompact, onExpand}) {
  const result = useCardState(state => state.result);
  const {scrollToBlockingInput, openWhySheet} = useCardActions();
  const {isNarrow} = useLayout();
  const {content, action, accessibleName} = describeHeadline(result, isCompact);
  const pressHandlers = {scrollToInput: scrollToBlockingInput, expand: onExpand, explain: openWhySheet};
  return (
    <Touchable aria-label={accessibleName} disabled={!action} onPress={pressHandlers[action]} style={styles.button}>
      <HeadlineContent {...content} isCompact={isCompact || (isNarrow && !result.summary)} />
      {action === 'scrollToInput' && <Icon name="arrow-up" color={content.isError ? 'error' : 'primary'} />}
      {action === 'expand' && <Icon name="chevron-up" color="primary" />}
      {action === 'explain' && (
        <AppText weight="semibold" color="primary" maxScale={MAX_FIXED_TEXT_SCALE}>
          {strings.why}
        </AppText>
      )}
    </Touchable>
  );
}

/** Save for an unfinished case, and Copy on the compact card. */
function HeadlineShortcut({isCompact}) {
  const {result, draft, canCopy, canSave} = useCardState();
  const {copyImpression, openSaveDialog} = useCardActions();
  const {isNarrow, isShort} = useLayout();
  if (!result.summary) {
    return (
      canSave &&
      !isNarrow && (
        <IconButton icon="bookmark-outline" size={20} label={strings.save} isFilled onPress={openSaveDialog} />
      )
    );
  }
  // On a short screen a prompt needs the width of the disabled button, or it wraps past the card's height limit.
  return (
    isCompact &&
    (canCopy || !isShort) &&
    !draft.isCopied && (
      <PillButton
        label={strings.copyImpression}
        icon="content-copy"
        isIconOnly
        isDisabled={!canCopy}
        onPress={copyImpression}
      />
    )
  );
}

/** The first row of the result card. It stays mounted in every state, so the last answer only changes its texts. */
export const ResultHeadline = memo(function Headline({isCompact, onExpand}) {
  return (
    <View style={styles.row}>
      <HeadlineButton isCompact={isCompact} onExpand={onExpand} />
      <HeadlineShortcut isCompact={isCompact} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  button: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
