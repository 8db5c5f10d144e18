import type { Tier } from '@farnod/shared/schema'
import { radius, space } from '@farnod/shared/theme'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Text } from '../ui'
import { CommandText, drawsAtOnce, scrolls } from './CommandText'
import { PlanWords } from './PlanWords'
import { readPlan, type PlanBlock } from './read-plan'

const MAX_LINES = 600
const INDENT = 22

function canBeSet(plan: string): boolean {
  if (!drawsAtOnce(plan)) return false
  const lines = plan.split('\n')
  return lines.length <= MAX_LINES && !lines.some(scrolls)
}

function Block({ block, tier }: { block: PlanBlock; tier: Tier }) {
  const { colors } = useTheme()
  const ruled = [styles.ruled, { borderColor: colors.hairline }]
  switch (block.form) {
    case 'heading':
      return (
        <PlanWords
          role="heading"
          aria-level={3}
          variant={block.level === 1 ? 'title' : 'strong'}
          text={block.text}
          style={block.level > 1 && styles.heading}
        />
      )
    case 'line':
      return (
        <View style={[styles.line, { marginLeft: block.depth * INDENT }]}>
          {block.bullet && (
            <Text tone="soft" style={styles.bullet}>
              {block.bullet}
            </Text>
          )}
          <PlanWords text={block.text} style={styles.fill} />
        </View>
      )
    case 'code':
      return (
        <View>
          {block.label ? <PlanWords variant="code" tone="soft" text={block.label} /> : null}
          <CommandText text={block.text} tier={tier} />
        </View>
      )
    case 'table':
      return block.rows.map((cells, row) => (
        <View key={row} style={[styles.row, ruled]}>
          {cells.map((cell, index) => (
            <PlanWords
              key={index}
              variant={row === 0 ? 'smallStrong' : 'small'}
              text={cell}
              style={styles.fill}
            />
          ))}
        </View>
      ))
    case 'rule':
      return <View style={ruled} />
  }
}

/** The whole of a plan, set like a message, but with nothing to load, to tap or to scroll sideways. */
export const PlanText = memo(function PlanText({ text, tier }: { text: string; tier: Tier }) {
  const { colors } = useTheme()
  if (!canBeSet(text)) return <CommandText text={text} tier={tier} />
  return (
    <View style={[styles.plan, { backgroundColor: colors.paper, borderColor: colors.hairline }]}>
      {readPlan(text).map((block, index) => (
        <Block key={index} block={block} tier={tier} />
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  plan: { gap: space.sm, padding: space.md, borderWidth: 1, borderRadius: radius.md },
  heading: { marginTop: space.xs },
  line: { flexDirection: 'row' },
  bullet: { minWidth: INDENT, paddingRight: space.xs },
  row: { flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
  ruled: { borderBottomWidth: 1 },
  fill: { flex: 1, minWidth: 0 },
})
