import {
  getIntensityBand,
  type IntensityBand,
} from '../../domain/exercise/intensity';
import type { ColorName } from '../../theme';

const COLORS_BY_BAND: Record<IntensityBand, ColorName> = {
  light: 'intensityLight',
  moderate: 'intensityModerate',
  hard: 'intensityHard',
  maximal: 'intensityMaximal',
};

export function getIntensityColor(intensity: number | undefined): ColorName {
  return intensity === undefined
    ? 'borderStrong'
    : COLORS_BY_BAND[getIntensityBand(intensity)];
}
