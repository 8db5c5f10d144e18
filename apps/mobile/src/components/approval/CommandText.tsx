import type { Reason, Span, Tier } from '@farnod/shared/schema'
import { revealParts } from '@farnod/shared/text'
import { radius, space } from '@farnod/shared/theme'
import { FlashList } from '@shopify/flash-list'
import { memo } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Text } from '../ui'
import { CommandBlock } from './CommandBlock'
import { markCommand, toBlocks, toPages } from './mark-command'

const SCROLLS_PAST_LENGTH = 4000
const MAX_LENGTH_DRAWN_AT_ONCE = 64_000
const MAX_PARTS_DRAWN_AT_ONCE = 2000

export const scrolls = (text: string) => text.length > SCROLLS_PAST_LENGTH

export const drawsAtOnce = (text: string) =>
  text.length <= MAX_LENGTH_DRAWN_AT_ONCE && revealParts(text).length <= MAX_PARTS_DRAWN_AT_ONCE

type Props = { text: string; reasons?: Reason[]; tier: Tier }

/** The whole of a command or an argument: wrapped, never cut, with the causes of its tier marked. */
export const CommandText = memo(function CommandText({ text, reasons = [], tier }: Props) {
  const { colors } = useTheme()
  const causes = reasons
    .filter((reason) => reason.tier === tier && tier !== 'read')
    .flatMap(({ spans }) => spans)
    // An ordinary command that is marked from end to end would only be harder to read.
    .filter(({ start, end }) => tier === 'destructive' || end - start < text.trim().length)

  function draw({ start, end }: Span) {
    const spans = causes.map((cause) => ({ start: cause.start - start, end: cause.end - start }))
    const blocks = toBlocks(markCommand(text.slice(start, end), spans))
    return (
      <>
        {blocks.map((block, index) => (
          <CommandBlock key={index} block={block} tier={tier} />
        ))}
      </>
    )
  }

  const well = [styles.well, { backgroundColor: colors.well }]
  const whole = { start: 0, end: text.length }
  if (!scrolls(text)) return <View style={[well, styles.content]}>{draw(whole)}</View>

  const scrolling = {
    tabIndex: 0,
    nestedScrollEnabled: true,
    persistentScrollbar: true,
    contentContainerStyle: styles.content,
  } as const
  return (
    <View style={styles.long}>
      <View style={[well, styles.window]}>
        {drawsAtOnce(text) ? (
          <ScrollView {...scrolling}>{draw(whole)}</ScrollView>
        ) : (
          <FlashList {...scrolling} data={toPages(text)} renderItem={({ item }) => draw(item)} />
        )}
      </View>
      <Text variant="smallStrong">
        {text.length.toLocaleString('en-US')} characters. Scroll to read them all.
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  well: { borderRadius: radius.md, overflow: 'hidden' },
  content: { padding: space.md },
  long: { gap: space.xs },
  window: { height: 290 },
})
