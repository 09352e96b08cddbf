export const MAX_INTENSITY = 10;

export type IntensityBand = 'light' | 'moderate' | 'hard' | 'maximal';

const INTENSITY_LABELS = [
  'Very light',
  'Light',
  'Light',
  'Moderate',
  'Moderate',
  'Moderate',
  'Hard',
  'Hard',
  'Very hard',
  'Maximal',
];

/** `intensity` is 1 to 10. */
export function getIntensityLabel(intensity: number): string {
  return INTENSITY_LABELS[intensity - 1] ?? '';
}

export function getIntensityBand(intensity: number): IntensityBand {
  if (intensity <= 3) {
    return 'light';
  }
  if (intensity <= 6) {
    return 'moderate';
  }
  return intensity <= 8 ? 'hard' : 'maximal';
}

/** Planned load is intensity × minutes. An exercise with no intensity adds none. */
export function calculatePlannedLoad(
  intensity: number | undefined,
  minutes: number,
): number {
  return (intensity ?? 0) * minutes;
}
