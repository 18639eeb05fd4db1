import {useCardActions} from '../draft/CardProvider';
import {OptionTiles} from './OptionTiles';
import {StepFrame} from './StepFrame';
import {useTileLayout} from './tileLayout';

export function ToggleGroupStep({fields}) {
  const cardActions = useCardActions();
  const inputs = fields.map(field => field.input);
  const layout = useTileLayout(inputs);
  const title = inputs[0].group;
  const isEnabled = input => fields.some(field => field.input === input && field.value === true);
  return (
    <StepFrame title={title} inputs={inputs} error={fields.find(field => field.error)?.error}>
      <OptionTiles
        label={title}
        layout={layout}
        tileRole="checkbox"
        isSelected={isEnabled}
        onSelect={input => cardActions.setAnswer(input.id, !isEnabled(input))}
      />
    </StepFrame>
  );
}
