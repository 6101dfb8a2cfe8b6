import {PRESETS} from '../../../constants/presets';

export const PAID_PRESETS = PRESETS.filter(preset => !preset.isFree);
