import { maxTextScale, size, space } from '@farnod/shared/theme'
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { Pressable, StyleSheet, View } from 'react-native'
import { useWaitingCount } from '../components/fleet/use-fleet'
import { Footer, Icon, Text } from '../components/ui'
import { useTheme } from '../theme/use-theme'

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { colors } = useTheme()
  const waiting = useWaitingCount()
  return (
    <Footer role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => {
        const tone = index === state.index ? 'blue' : 'soft'
        const count = name === 'Home' ? waiting : 0
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={count > 0 ? `${name}, ${count} waiting` : name}
            aria-selected={index === state.index}
            style={({ pressed }) => [styles.tab, pressed && { backgroundColor: colors.well }]}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
              navigation.navigate(name)
            }}
          >
            {index === state.index && (
              <View style={[styles.marker, { backgroundColor: colors.blue }]} />
            )}
            <Icon
              name={name === 'Home' ? 'view-agenda-outline' : 'cog-outline'}
              size={22}
              tone={tone}
            />
            <Text variant="label" tone={tone} maxFontSizeMultiplier={maxTextScale.tight}>
              {name}
            </Text>
            {count > 0 && (
              <View style={[styles.count, { backgroundColor: colors.ink }]}>
                <Text variant="label" tone="paper" allowFontScaling={false} style={styles.figure}>
                  {count}
                </Text>
              </View>
            )}
          </Pressable>
        )
      })}
    </Footer>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: space.sm },
  marker: { position: 'absolute', top: 0, width: size.control, height: 3 },
  count: {
    position: 'absolute',
    top: 6,
    left: '50%',
    minWidth: 18,
    marginLeft: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: 9,
  },
  figure: { letterSpacing: 0, textAlign: 'center' },
})
