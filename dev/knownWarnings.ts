/**
 * react-native-sortables 1.10.1 passes dependency arrays to Reanimated's hooks. Reanimated
 * ignores them on a phone, and says so in development builds only.
 */
export const SORTABLES_WARNING = 'Dependencies should only be used on the web';
