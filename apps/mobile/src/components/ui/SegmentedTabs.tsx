import { radius, size, space, stroke } from '@farnod/shared/theme'
import { Pressable, StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Text } from './Text'

type Props<Value> = {
  tabs: readonly { value: Value; label: string }[]
  selected: Value
  maxFontSizeMultiplier?: number
  onSelect: (value: Value) => void
}

export function SegmentedTabs<Value extends string>({
  tabs,
  selected,
  maxFontSizeMultiplier,
  onSelect,
}: Props<Value>) {
  const { colors } = useTheme()
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ value, label }) => (
        <Pressable
          key={value}
          role="tab"
          aria-selected={value === selected}
          style={({ pressed }) => [
            styles.tab,
            pressed && { backgroundColor: colors.well },
            value === selected && { backgroundColor: colors.ink },
          ]}
          onPress={() => onSelect(value)}
        >
          <Text
            variant="control"
            tone={value === selected ? 'paper' : 'ink'}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={styles.label}
          >
            {label}
          </Text>
        </Pressable>
      ))}
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.outline }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: radius.md, overflow: 'hidden' },
  tab: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  // Evens the tabs out, yet lets a long label in large type take the room that it needs.
  label: { minWidth: 56, textAlign: 'center' },
  outline: { borderWidth: stroke.outline, borderRadius: radius.md, pointerEvents: 'none' },
})
