import {MM_PER_CM} from '../../../engine/numbers';
import {strings} from '../strings';

export function formatCentimeters(valueMm) {
  return strings.centimeters(Number((valueMm / MM_PER_CM).toFixed(2)));
}
