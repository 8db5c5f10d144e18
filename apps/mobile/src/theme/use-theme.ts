import { palettes } from '@farnod/shared/theme'
import { createContext, use } from 'react'

export const themes = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
} as const

type Theme = (typeof themes)[keyof typeof themes]

export const ThemeContext = createContext<Theme>(themes.light)

export function useTheme(): Theme {
  return use(ThemeContext)
}
