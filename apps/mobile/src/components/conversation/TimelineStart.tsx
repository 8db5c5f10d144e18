import { size } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { Button, column, Text } from '../ui'
import type { useTimeline } from './use-timeline'

type Props = { timeline: ReturnType<typeof useTimeline> }

/** It keeps its height when the oldest page comes, or the rows would jump. */
export function TimelineStart({ timeline }: Props) {
  const { items = [], seams = [], hasOlder, connected, loadOlder } = timeline
  const wasPaged = () => items.some(({ id }) => id === seams[seams.length - 1])
  if (!hasOlder && !wasPaged()) return null
  return (
    <View style={[column, styles.start]}>
      {hasOlder ? (
        <Button
          compact
          variant="quiet"
          label="Show earlier"
          disabled={!connected}
          onPress={loadOlder}
        />
      ) : (
        <Text variant="small" tone="soft" style={styles.words}>
          The conversation begins here
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  start: { minHeight: size.touch, justifyContent: 'center' },
  words: { textAlign: 'center' },
})
