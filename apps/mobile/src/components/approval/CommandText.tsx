import type { ApprovalBody, Tier } from '@farnod/shared/schema'
import { radius, space } from '@farnod/shared/theme'
import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Text } from '../ui'
import { CommandBlock } from './CommandBlock'
import { markCommand, toBlocks } from './mark-command'

const SCROLLS_PAST_LENGTH = 4000
const MAX_BLOCKS_DRAWN_AT_ONCE = 32

type Props = { body: ApprovalBody; tier: Tier }

/** The whole command: wrapped, never cut, with the causes of its tier marked. */
export function CommandText({ body: { command, reasons }, tier }: Props) {
  const { colors } = useTheme()
  const blocks = useMemo(() => {
    const causes = reasons
      .filter((reason) => reason.tier === tier && tier !== 'read')
      .flatMap(({ spans }) => spans)
      // An ordinary command that is marked from end to end would only be harder to read.
      .filter(({ start, end }) => tier === 'destructive' || end - start < command.trim().length)
    return toBlocks(markCommand(command, causes))
  }, [command, reasons, tier])

  const well = [styles.well, { backgroundColor: colors.well }]
  const drawAll = () =>
    blocks.map((block, index) => <CommandBlock key={index} block={block} tier={tier} />)
  if (command.length <= SCROLLS_PAST_LENGTH) {
    return <View style={[well, styles.content]}>{drawAll()}</View>
  }

  const scrolling = {
    tabIndex: 0,
    nestedScrollEnabled: true,
    persistentScrollbar: true,
    contentContainerStyle: styles.content,
  } as const
  return (
    <View style={styles.long}>
      <View style={[well, styles.window]}>
        {blocks.length <= MAX_BLOCKS_DRAWN_AT_ONCE ? (
          <ScrollView {...scrolling}>{drawAll()}</ScrollView>
        ) : (
          <FlashList
            {...scrolling}
            data={blocks}
            renderItem={({ item }) => <CommandBlock block={item} tier={tier} />}
          />
        )}
      </View>
      <Text variant="smallStrong">
        {command.length.toLocaleString('en-US')} characters. Scroll to read them all.
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  well: { borderRadius: radius.md, overflow: 'hidden' },
  content: { padding: space.md },
  long: { gap: space.xs },
  window: { height: 290 },
})
