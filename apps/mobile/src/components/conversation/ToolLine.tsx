import { reveal } from '@farnod/shared/text'
import { radius, size, space } from '@farnod/shared/theme'
import { Pressable, StyleSheet } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Age, Icon, Text } from '../ui'
import type { ToolCall, ToolRun } from './rows'

const STATUSES = {
  done: { icon: 'check', prefix: '' },
  running: { icon: 'timer-sand', prefix: 'pending · ' },
  failed: { icon: 'alert-circle-outline', prefix: 'failed · ' },
  declined: { icon: 'cancel', prefix: 'not run · ' },
} as const

type Props = { machineId: string; row: ToolRun | ToolCall; onPress: () => void }

/** A folded run of tool calls, or one call of an open run. */
export function ToolLine({ machineId, row, onPress }: Props) {
  const { colors } = useTheme()
  const isRun = row.kind === 'run'
  return (
    <Pressable
      role="button"
      aria-expanded={isRun ? row.open : undefined}
      style={({ pressed }) => [
        styles.line,
        !isRun && styles.indented,
        pressed && { backgroundColor: colors.well },
      ]}
      onPress={onPress}
    >
      {isRun ? (
        <>
          <Icon name={row.open ? 'chevron-down' : 'chevron-right'} size={18} tone="soft" />
          <Text variant="smallStrong" tone="soft" style={styles.words}>
            {row.summary}
          </Text>
        </>
      ) : (
        <>
          <Icon name={STATUSES[row.status].icon} size={16} tone="soft" />
          <Text variant="code" numberOfLines={2} style={styles.words}>
            {reveal(row.text)}
          </Text>
        </>
      )}
      <Text variant="small" tone="soft" style={styles.age}>
        {!isRun && STATUSES[row.status].prefix}
        <Age machineId={machineId} at={row.at} />
        {'\u00a0ago'}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.sm,
  },
  indented: { paddingLeft: space.xl },
  words: { flex: 1, minWidth: 0 },
  age: { maxWidth: '32%', textAlign: 'right' },
})
