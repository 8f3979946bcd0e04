export const radius = {
  card: 18,
  button: 14,
  smallButton: 12,
  iconTile: 13,
  tabBar: 22,
  dialog: 24,
  sheet: 26,
  pill: 999,
} as const;

export const spacing = { screen: 20, card: 16, gap: 12, smallGap: 8 } as const;

export const MIN_TOUCH_TARGET = 48;
