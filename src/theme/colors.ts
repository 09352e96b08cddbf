export type Tone =
  'gray' | 'green' | 'blue' | 'purple' | 'yellow' | 'pink' | 'red';

export interface ToneColors {
  background: string;
  text: string;
}

/** Colors that are the same in both themes. */
const brandColors = {
  navy: '#0E1734',
  navyRaised: '#1B2648',
  onNavy: '#FFFFFF',
  onNavySecondary: '#B9C2D6',
  /** Has enough contrast on navy only. */
  accent: '#C8F169',
  onAccent: '#0E1734',
  teamA: '#1D4ED8',
  teamB: '#E11D48',
  goalkeeper: '#B45309',
  white: '#FFFFFF',
  overlay: '#050814',
  intensityLight: '#86EFAC',
  intensityModerate: '#FCD34D',
  intensityHard: '#FB923C',
  intensityMaximal: '#F43F5E',
};

export const lightColors = {
  ...brandColors,
  background: '#F6F7F9',
  surface: '#FFFFFF',
  /** The fill of search fields, segmented controls and skeletons. */
  fill: '#EFF1F4',
  /** The selected segment on `fill`. */
  raised: '#FFFFFF',
  border: '#ECECED',
  borderStrong: '#D5D8DF',
  text: '#0E1734',
  textSecondary: '#5B6472',
  primary: '#0E1734',
  onPrimary: '#FFFFFF',
  danger: '#BE123C',
  onDanger: '#FFFFFF',
  success: '#15803D',
  warning: '#B45309',
  training: '#16A34A',
  game: '#E11D48',
  meeting: '#6366F1',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: '#080D1F',
  surface: '#131C3A',
  fill: '#1B2648',
  raised: '#334170',
  border: '#243056',
  borderStrong: '#3A4876',
  text: '#F3F4F6',
  textSecondary: '#A5B0C5',
  primary: '#C8F169',
  onPrimary: '#0E1734',
  danger: '#FDA4AF',
  onDanger: '#4C0519',
  success: '#86EFAC',
  warning: '#FCD34D',
  training: '#4ADE80',
  game: '#FB7185',
  meeting: '#A5B4FC',
};

export const lightTones: Record<Tone, ToneColors> = {
  gray: { background: '#EAECF0', text: '#3F4756' },
  green: { background: '#DCFCE7', text: '#166534' },
  blue: { background: '#DBEAFE', text: '#1E40AF' },
  purple: { background: '#E0E7FF', text: '#3730A3' },
  yellow: { background: '#FEF3C7', text: '#92400E' },
  pink: { background: '#FCE7F3', text: '#9D174D' },
  red: { background: '#FFE4E6', text: '#9F1239' },
};

export const darkTones: Record<Tone, ToneColors> = {
  gray: { background: '#243056', text: '#D5DBE8' },
  green: { background: '#123B2E', text: '#A7F3C4' },
  blue: { background: '#172F63', text: '#BFDBFE' },
  purple: { background: '#2B2A68', text: '#C7D2FE' },
  yellow: { background: '#41320F', text: '#FDE68A' },
  pink: { background: '#481B3D', text: '#FBCFE8' },
  red: { background: '#4A1729', text: '#FECDD3' },
};
