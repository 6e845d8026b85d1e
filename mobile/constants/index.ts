export type { Palette } from './colors';
export { corner, size, space } from './metrics';
export { themedStyles, useAppTheme } from './theme';
export { typeface, typeScale } from './type';
