import type { Diff, DiffScope } from '@farnod/shared/schema'
import { countOf, reveal } from '@farnod/shared/text'
import { space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { Age, Chip, IconButton, Span, Text } from '../ui'

const SHORT_COMMIT_LENGTH = 7

type Props = {
  machineId: string
  diff: Diff
  scope: DiffScope
  disabled: boolean
  onLoad: (scope: DiffScope) => void
}

function describeBase({ base, headMoved }: Diff): string {
  if (!base)
    return `Every file is new: ${headMoved ? 'the session began with no commit' : 'there is no commit yet'}`
  const commit = base.commit.slice(0, SHORT_COMMIT_LENGTH)
  return `Since ${headMoved ? 'the session began' : 'the last commit'}: ${commit} ${reveal(base.subject)}`
}

export function DiffSummary({ machineId, diff, scope, disabled, onLoad }: Props) {
  const total = (side: 'added' | 'removed') => diff.files.reduce((sum, file) => sum + file[side], 0)
  return (
    <View>
      <View style={styles.line}>
        <Text variant="smallStrong" style={styles.totals}>
          {countOf(diff.files.length, 'file')} <Span tone="green">+{total('added')}</Span>{' '}
          <Span tone="red">−{total('removed')}</Span>
        </Text>
        <Text variant="small" tone="soft">
          as of <Age machineId={machineId} at={diff.at} /> ago
        </Text>
        <IconButton
          icon="refresh"
          tone="soft"
          label="Refresh the diff"
          disabled={disabled}
          style={styles.refresh}
          onPress={() => onLoad(scope)}
        />
      </View>
      <Text variant="small" tone="soft" numberOfLines={2}>
        {describeBase(diff)}
      </Text>
      {(diff.headMoved || scope === 'uncommitted') && (
        <View style={styles.scope}>
          <Chip
            icon="source-commit"
            label={scope === 'session' ? 'Show only uncommitted' : 'Show the whole session'}
            disabled={disabled}
            onPress={() => onLoad(scope === 'session' ? 'uncommitted' : 'session')}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.sm, zIndex: 1 },
  totals: { flex: 1 },
  refresh: { marginRight: -space.md },
  scope: { alignItems: 'flex-start', marginBottom: -space.xs },
})
