import {useAnnouncement} from '../../../components/useAnnouncement';
import {useCardState} from '../draft/CardProvider';
import {strings} from '../strings';

function formatAnnouncement({draft, result: {summary}}) {
  if (draft.isCopied) {
    return strings.copied;
  }
  return summary && !summary.isDimmed ? `${summary.title}. ${summary.label}.` : undefined;
}

/** Tells a screen reader of each new category, and of a copy. */
export function ResultAnnouncer() {
  useAnnouncement(useCardState(formatAnnouncement));
  return null;
}
