// The icon and the splash need these too, and Expo's config can import JSON but not TypeScript.
import brand from './brand.json';

const dark = {
  page: brand.night,
  card: brand.navy,
  raised: '#101828',
  heading: '#F1F5F9',
  body: '#CBD5E1',
  secondary: '#94A3B8',
  label: '#7C8CA0',
  accent: brand.sky,
  onAccent: '#000000',
  /** The accent as text: it keeps its contrast on every ground. */
  link: brand.sky,
  good: '#34D399',
  warning: '#FBBF24',
  bad: '#F87171',
  accentTint: '#0B2439',
  goodTint: '#0F2A2C',
  warningTint: '#2A2415',
  badTint: '#2D1A22',
  cardBorder: 'rgba(15, 164, 233, 0.25)',
  divider: '#334155',
  inputBorder: '#64748B',
  skeleton: '#1B2638',
  scrim: 'rgba(0, 0, 0, 0.72)',
  /** The dark plate laid over a photo, and the text on it. */
  plate: 'rgba(2, 6, 16, 0.8)',
  onPlate: '#FFFFFF',
  cardShadow: '0 0 18px rgba(15, 164, 233, 0.08)',
  floatingShadow: '0 4px 18px rgba(0, 0, 0, 0.6)',
};

export type Palette = typeof dark;

const light: Palette = {
  page: brand.mist,
  card: '#FFFFFF',
  raised: '#F1F4F8',
  heading: '#0F172A',
  body: '#1E293B',
  secondary: '#475569',
  label: '#56657A',
  accent: '#0465F2',
  onAccent: '#FFFFFF',
  link: '#0354D1',
  good: '#166534',
  warning: '#8A5A0B',
  bad: '#B42318',
  accentTint: '#DFEBFE',
  goodTint: '#DFF5E6',
  warningTint: '#FDF1D6',
  badTint: '#FDE7E4',
  cardBorder: '#D5DBE4',
  divider: '#D5DBE4',
  inputBorder: '#B8C4CE',
  skeleton: '#DDE3EB',
  scrim: 'rgba(15, 23, 42, 0.45)',
  plate: dark.plate,
  onPlate: dark.onPlate,
  cardShadow: '0 1px 3px rgba(15, 23, 42, 0.06)',
  floatingShadow: '0 4px 16px rgba(15, 23, 42, 0.24)',
};

export const PALETTES = { dark, light };
