import { TrueSheetProvider } from '@lodev09/react-native-true-sheet'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useMemo, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Notices } from './components/notices/Notices'
import { RuntimeProvider } from './RuntimeProvider'
import { FaultScreen } from './screens/FaultScreen'
import type { DeviceServices } from './services/device'
import { useTheme } from './theme/use-theme'

type Props = { device: DeviceServices; children: ReactNode }

export function AppProviders({ device, children }: Props) {
  const { colors, scheme } = useTheme()
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.blue,
        background: colors.paper,
        card: colors.card,
        text: colors.ink,
        border: colors.outline,
        notification: colors.red,
      },
    }),
    [colors, scheme],
  )
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.paper }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
          <ErrorBoundary FallbackComponent={FaultScreen}>
            <RuntimeProvider device={device}>
              <TrueSheetProvider>
                <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
                  {children}
                </NavigationContainer>
                <Notices />
              </TrueSheetProvider>
            </RuntimeProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
