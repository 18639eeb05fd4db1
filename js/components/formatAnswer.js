import {findOption} from '../engine/inputValues';
import {formatQuantity} from '../engine/numbers';
import {strings} from './strings';

export function formatAnswer(input, value) {
  if (input.kind === 'toggle') {
    return value ? strings.yes : strings.no;
  }
  return input.kind === 'choice' ? findOption(input, value).label : formatQuantity(value, input.unit);
}
