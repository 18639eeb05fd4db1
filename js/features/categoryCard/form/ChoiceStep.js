import {startTransition, useState} from 'react';
import {StyleSheet} from 'react-native';
import {TextButton} from '../../../components/TextButton';
import {findOption} from '../../../engine/inputValues';
import {SPACING} from '../../../theme/metrics';
import {useCardActions} from '../draft/CardProvider';
import {strings} from '../strings';
import {CollapsedChoice} from './CollapsedChoice';
import {useForm} from './FormContext';
import {OptionTiles} from './OptionTiles';
import {FieldStepFrame} from './StepFrame';
import {useTileLayout} from './tileLayout';

const MAX_ANSWERED_ROW_COUNT = 2;

export function ChoiceStep({fields: [field]}) {
  const {input, value, error, isRequired} = field;
  const cardActions = useCardActions();
  const {isNarrow} = useForm();
  const [isChanging, setIsChanging] = useState(false);
  const [hasOpenedMore, setHasOpenedMore] = useState(false);
  const selectedOption = findOption(input, value);
  const options = hasOpenedMore || selectedOption?.isRare ? input.options : input.options.filter(({isRare}) => !isRare);
  const layout = useTileLayout(options);

  function selectOption(option) {
    if (isChanging) {
      // The new value arrives in a deferred render; collapsing sooner would show the old one.
      startTransition(() => setIsChanging(false));
    }
    cardActions.setAnswer(input.id, option === selectedOption && !isRequired ? undefined : option.value);
  }

  if (selectedOption && !isChanging && !error && layout.rowCount > MAX_ANSWERED_ROW_COUNT) {
    return <CollapsedChoice label={input.label} answer={selectedOption.label} onPress={() => setIsChanging(true)} />;
  }

  const moreButton = options.length < input.options.length && (
    <TextButton
      label={strings.more}
      aria-label={strings.moreChoicesFor(input.label)}
      icon="chevron-down"
      onPress={() => setHasOpenedMore(true)}
      style={styles.moreButton}
    />
  );
  // After a grid, "More" would take a row of its own.
  const isGridOnly = layout.wrappedOptions.length === 0;
  return (
    <FieldStepFrame field={field} action={isGridOnly && !isNarrow && moreButton}>
      <OptionTiles
        label={input.label}
        layout={layout}
        tileRole="radio"
        isSelected={option => option === selectedOption}
        onSelect={selectOption}>
        {moreButton}
      </OptionTiles>
      {isGridOnly && isNarrow && moreButton}
    </FieldStepFrame>
  );
}

const styles = StyleSheet.create({
  moreButton: {gap: 0, paddingLeft: SPACING.sm},
});
