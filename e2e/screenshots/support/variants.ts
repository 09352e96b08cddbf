import type { Device } from '../../support/Device';
import {
  LANDSCAPE_PHONE,
  PHONE,
  SMALL_PHONE,
  TABLET,
} from '../../support/displays';

const LIGHT_PHONE = {
  display: PHONE,
  colorScheme: 'light',
  fontScale: 1,
} as const;

const VARIANTS = {
  light: LIGHT_PHONE,
  dark: { ...LIGHT_PHONE, colorScheme: 'dark' },
  small: { ...LIGHT_PHONE, display: SMALL_PHONE },
  largeText: { ...LIGHT_PHONE, fontScale: 2 },
  tablet: { ...LIGHT_PHONE, display: TABLET },
  landscape: { ...LIGHT_PHONE, display: LANDSCAPE_PHONE },
} as const;

export type VariantName = keyof typeof VARIANTS;

export const DEFAULT_VARIANT_NAMES: VariantName[] = [
  'light',
  'dark',
  'small',
  'largeText',
  'tablet',
];

/** Returns the names in the comma-separated VARIANTS variable, if it is set. */
export function getRequestedVariantNames(): VariantName[] | undefined {
  return process.env.VARIANTS?.split(',').map(name => {
    if (!(name in VARIANTS)) {
      throw new Error(
        `VARIANTS has "${name}", which is not one of ${Object.keys(VARIANTS)}`,
      );
    }
    return name as VariantName;
  });
}

/** Changes the display of the running app, which keeps its screen and state. */
export async function applyVariant(device: Device, name: VariantName) {
  const { display, colorScheme, fontScale } = VARIANTS[name];
  await device.page.emulateMedia({ colorScheme });
  // Chromium drops the change event if a render reads the scheme before the next frame.
  await device.page.evaluate(() => new Promise(requestAnimationFrame));
  await device.setDisplay(display);
  await device.page.evaluate(
    scale => window.chalkline.setFontScale(scale),
    fontScale,
  );
}
