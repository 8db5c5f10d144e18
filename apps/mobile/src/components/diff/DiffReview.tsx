import type { CommentAnchor, DiffScope } from '@farnod/shared/schema'
import { space } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLinkBlock } from '../../hooks/use-link'
import { useHub } from '../../hooks/use-runtime'
import type { ScreenProps } from '../../navigation/types'
import type { SessionIds } from '../../services/session-key'
import { loadDiff, useDiffStore } from '../../stores/diffs'
import { Banner, column, EmptyState, ErrorState, LoadingState } from '../ui'
import { CommentSheet } from './CommentSheet'
import { DiffSummary } from './DiffSummary'
import { FileList } from './FileList'

export function DiffReview({ machineId, sessionId }: SessionIds) {
  const hub = useHub()
  const navigation = useNavigation<ScreenProps<'Session'>['navigation']>()
  const isLive = useLinkBlock(machineId) === null
  const stored = useDiffStore((state) => state[machineId])
  const review = stored?.sessionId === sessionId ? stored : undefined
  const failure = review?.progress?.status === 'loading' ? null : review?.progress
  const [anchor, setAnchor] = useState<CommentAnchor | null>(null)
  const load = (scope?: DiffScope) => loadDiff(hub, machineId, sessionId, scope)

  // Once a visit, so that a link which comes and goes doesn't move what is being read.
  const hasAsked = useRef(false)
  useEffect(() => {
    const hasFailed = useDiffStore.getState()[machineId]?.progress?.status === 'failed'
    if (!isLive || (hasAsked.current && !hasFailed)) return
    hasAsked.current = true
    loadDiff(hub, machineId, sessionId)
  }, [hub, machineId, sessionId, isLive])

  if (failure?.status === 'not_offered') {
    return (
      <EmptyState icon="source-branch-remove" title="No git repository" message={failure.message} />
    )
  }
  if (!review?.diff) {
    if (!isLive) {
      return (
        <EmptyState
          icon="lan-disconnect"
          title="Waiting for the computer"
          message="The diff loads once the link is back."
        />
      )
    }
    if (!failure) return <LoadingState label="Reading the changes" />
    return <ErrorState title="Couldn't read the changes" message={failure.message} onRetry={load} />
  }

  const { diff, scope, openPaths, progress } = review
  return (
    <>
      <View style={[column, styles.head]}>
        <DiffSummary
          machineId={machineId}
          diff={diff}
          scope={scope}
          disabled={!isLive || progress?.status === 'loading'}
          onLoad={load}
        />
        {failure && (
          <Banner tone="error" text="Couldn't refresh the diff" detail={failure.message} />
        )}
        {diff.note ? <Banner icon="information-outline" text={diff.note} /> : null}
      </View>
      {diff.files.length > 0 ? (
        <FileList
          machineId={machineId}
          files={diff.files}
          openPaths={openPaths}
          onComment={setAnchor}
        />
      ) : (
        <EmptyState
          icon="check"
          title="No changes"
          message="Refresh once the agent has edited some files."
        />
      )}
      {anchor && (
        <CommentSheet
          machineId={machineId}
          sessionId={sessionId}
          anchor={anchor}
          onStaged={() => navigation.setParams({ tab: 'conversation' })}
          onClose={() => setAnchor(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ head: { gap: space.sm, paddingBottom: space.sm } })
