import { space } from '@farnod/shared/theme'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SessionTab } from '../../navigation/types'
import { Banner, column, SegmentedTabs } from '../ui'

const TABS = [
  { value: 'conversation', label: 'Conversation' },
  { value: 'diff', label: 'Diff' },
  { value: 'terminal', label: 'Terminal' },
] as const

type Props = { notice: string | null; tab: SessionTab; onSelect: (tab: SessionTab) => void }

export function SessionTabs({ notice, tab, onSelect }: Props) {
  const [dismissed, setDismissed] = useState<string | null>(null)
  if (dismissed !== null && dismissed !== notice) setDismissed(null)
  return (
    <View style={[column, styles.tabs]}>
      {notice && !dismissed ? (
        <Banner
          role="status"
          icon="information-outline"
          text={notice}
          onDismiss={() => setDismissed(notice)}
        />
      ) : null}
      <SegmentedTabs tabs={TABS} selected={tab} onSelect={onSelect} />
    </View>
  )
}

const styles = StyleSheet.create({ tabs: { gap: space.md } })
