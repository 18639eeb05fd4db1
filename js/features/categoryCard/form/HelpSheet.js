import {AppText} from '../../../components/AppText';
import {BottomSheet} from '../../../components/BottomSheet';
import {DefinitionCard} from '../../../components/DefinitionCard';
import {HeaderTitles} from '../../../components/HeaderTitles';
import {filterMatches} from '../../../engine/conditions';
import {createValueReader} from '../../../engine/valueReader';
import {useCardActions, useCardState} from '../draft/CardProvider';

export function HelpSheet() {
  const {system, finding, helpTopic} = useCardState();
  const {closeOverlay} = useCardActions();
  const {title, inputs} = helpTopic;
  const getValue = createValueReader(system, finding.values);
  const helpTexts = inputs.flatMap(({helpText = [], helpNotes = []}) =>
    [helpText, filterMatches(helpNotes, getValue).map(({text}) => text)].flat(),
  );
  const definitionIds = inputs.flatMap(input => input.definitionIds ?? []);
  return (
    <BottomSheet label={title} header={<HeaderTitles title={title} />} onDismiss={closeOverlay}>
      {[...new Set(helpTexts)].map(helpText => (
        <AppText key={helpText}>{helpText}</AppText>
      ))}
      {[...new Set(definitionIds)].map(definitionId => (
        <DefinitionCard key={definitionId} definition={system.definitionsById.get(definitionId)} />
      ))}
    </BottomSheet>
  );
}
