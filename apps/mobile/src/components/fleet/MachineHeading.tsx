import { size, space } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useLinkState } from '../../hooks/use-link'
import { isOutOfReach } from '../../stores/links'
import { LinkBanner } from '../link/LinkBanner'
import { LinkStatus } from '../link/LinkStatus'
import { Card, Icon, Prose, Text } from '../ui'

type Props = { machineId: string; name: string; isEmpty: boolean }

export const MachineHeading = memo(function MachineHeading({ machineId, name, isEmpty }: Props) {
  const navigation = useNavigation()
  const outOfReach = isOutOfReach(useLinkState(machineId))
  return (
    <View>
      <View role="heading" aria-level={2}>
        <Pressable
          role="button"
          accessibilityHint="Shows the computer's details"
          style={({ pressed }) => [styles.line, pressed && styles.pressed]}
          onPress={() => navigation.navigate('Machine', { machineId })}
        >
          <Icon name={outOfReach ? 'laptop-off' : 'laptop'} />
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <LinkStatus machineId={machineId} />
        </Pressable>
      </View>
      <LinkBanner machineId={machineId} style={styles.block} />
      {isEmpty && !outOfReach && (
        <Card style={[styles.block, styles.empty]}>
          <Text variant="strong">No sessions</Text>
          <Prose variant="small" tone="soft">
            Start `claude` or `codex` in tmux on the computer, and it shows up here.
          </Prose>
        </Card>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  line: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pressed: { opacity: 0.6 },
  name: { flex: 1 },
  block: { marginBottom: space.md },
  empty: { gap: 2 },
})
