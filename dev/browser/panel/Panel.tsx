import { AGENT_NAMES, agentKindSchema, type AgentKind } from '@farnod/shared/schema'
import { space } from '@farnod/shared/theme'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner, SegmentedTabs, Text } from '../../../apps/mobile/src/components/ui'
import { ThemeProvider } from '../../../apps/mobile/src/theme/ThemeProvider'
import { ComputerCard } from './ComputerCard'
import { useComputers } from './use-computers'

const AGENTS = agentKindSchema.options.map((value) => ({
  value,
  label: `${AGENT_NAMES[value]} asks`,
}))

/** Beside the phone: what a person sitting at the demo computers could do. */
export function Panel() {
  const [shown, setShown] = useState(false)
  const [agent, setAgent] = useState<AgentKind>('claude')
  const { computers, fault, refresh } = useComputers(shown)

  return (
    <ThemeProvider>
      <View
        role="complementary"
        aria-label="Demo computers"
        style={styles.panel}
        onLayout={({ nativeEvent }) => setShown(nativeEvent.layout.width > 0)}
      >
        <View>
          <Text role="heading" aria-level={2} variant="title">
            At the computers
          </Text>
          <Text variant="small" tone="soft">
            The real helper and agents, on a scripted model.
          </Text>
        </View>
        {fault ? (
          <Banner tone="offline" text={fault} />
        ) : (
          <SegmentedTabs tabs={AGENTS} selected={agent} onSelect={setAgent} />
        )}
        {computers.map((computer) => (
          <ComputerCard key={computer.id} computer={computer} agent={agent} onActed={refresh} />
        ))}
      </View>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({ panel: { gap: space.md } })
