import {ADNEXAL_ILLUSTRATIONS} from './adnexa';
import {BONE_ILLUSTRATIONS} from './bone';
import {COLON_ILLUSTRATIONS} from './colon';
import {CORONARY_ILLUSTRATIONS} from './coronary';
import {LIVER_ILLUSTRATIONS} from './liver';
import {LUNG_ILLUSTRATIONS} from './lung';
import {PROSTATE_ILLUSTRATIONS} from './prostate';
import {THYROID_ILLUSTRATIONS} from './thyroid';

/**
 * Maps each illustrationId to `{description, Drawing}`. A Drawing fills the whole view box, and uses no element that
 * is referenced by id (gradient, mask, clip path or filter), because ids collide between mounted screens.
 */
export const ILLUSTRATIONS = {
  ...THYROID_ILLUSTRATIONS,
  ...LIVER_ILLUSTRATIONS,
  ...LUNG_ILLUSTRATIONS,
  ...ADNEXAL_ILLUSTRATIONS,
  ...PROSTATE_ILLUSTRATIONS,
  ...BONE_ILLUSTRATIONS,
  ...CORONARY_ILLUSTRATIONS,
  ...COLON_ILLUSTRATIONS,
};
