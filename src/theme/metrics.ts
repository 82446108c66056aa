export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { mark: 6, key: 14, card: 20, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 56, hairline: 1 } as const;

export const durations = { fastMs: 150, normalMs: 220 } as const;
