import {useEntitlement} from '../../billing/EntitlementProvider';
import {useCardState} from './draft/CardProvider';
import {HelpSheet} from './form/HelpSheet';
import {DictationSheet} from './result/DictationSheet';
import {WhySheet} from './result/WhySheet';
import {SaveWorksheetDialog} from './SaveWorksheetDialog';

export function CardOverlays() {
  const overlays = useCardState(state => state.overlays);
  const isComplete = useCardState(state => state.finding.status === 'complete');
  // Overlays render in a portal, so they would otherwise cover the Paywall.
  const {hasAccess} = useEntitlement();
  return (
    hasAccess && (
      <>
        {overlays.includes('help') && <HelpSheet />}
        {overlays.includes('why') && isComplete && <WhySheet />}
        {overlays.includes('dictation') && <DictationSheet />}
        {overlays.includes('save') && <SaveWorksheetDialog />}
      </>
    )
  );
}
