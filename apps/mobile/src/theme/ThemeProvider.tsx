import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { ThemeContext, themes } from './use-theme'

type Props = { children: ReactNode }

export function ThemeProvider({ children }: Props) {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light
  return <ThemeContext value={theme}>{children}</ThemeContext>
}
