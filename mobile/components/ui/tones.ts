import type { Palette } from '@/constants';

export const TONES = {
  neutral: { ink: 'secondary', ground: 'skeleton' },
  accent: { ink: 'link', ground: 'accentTint' },
  good: { ink: 'good', ground: 'goodTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  bad: { ink: 'bad', ground: 'badTint' },
  plate: { ink: 'onPlate', ground: 'plate' },
} satisfies Record<string, { ink: keyof Palette; ground: keyof Palette }>;

export type Tone = keyof typeof TONES;
