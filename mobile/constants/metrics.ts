export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const corner = { sm: 8, input: 10, md: 12, card: 14, lg: 16, full: 999 } as const;

export const size = {
  /** The least height and width of anything that can be tapped. */
  touch: 44,
  button: 52,
  input: 48,
  chip: 34,
  icon: 20,
  tabIcon: 22,
  /** The widest that a column of text or a form grows, on a tablet or a desktop. */
  column: 680,
  /** The widest that a grid of cards grows. */
  grid: 1200,
} as const;
