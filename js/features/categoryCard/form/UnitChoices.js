import {Caption} from '../../../components/AppText';
import {formatQuantity} from '../../../engine/numbers';
import {useCardActions} from '../draft/CardProvider';
import {strings} from '../strings';
import {formatCentimeters} from './formatCentimeters';
import {OptionTiles} from './OptionTiles';
import {useTileLayout} from './tileLayout';

/** Asks whether the size typed into `input` is in mm or cm. */
export function UnitChoices({input, unitChoices}) {
  const cardActions = useCardActions();
  const question = input.parentInputId ? strings.whichSizeOf(input.label) : strings.whichSize;
  const layout = useTileLayout(
    unitChoices.map(({value, typedUnit}) => {
      const quantity = formatQuantity(value, input.unit);
      return {value, label: typedUnit === input.unit ? quantity : `${quantity} ${formatCentimeters(value)}`};
    }),
  );
  return (
    <>
      <Caption>{question}</Caption>
      <OptionTiles
        label={question}
        layout={layout}
        tileRole="button"
        onSelect={({value}) => cardActions.setAnswer(input.id, value)}
      />
    </>
  );
}
