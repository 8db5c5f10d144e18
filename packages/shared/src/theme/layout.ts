export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radius = { sm: 4, md: 8, lg: 10 } as const

export const stroke = { hairline: 1, outline: 2 } as const

export const size = { touch: 44, control: 48, column: 720 } as const
