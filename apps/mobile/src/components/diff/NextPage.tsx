import { space } from '@farnod/shared/theme'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { useLinkBlock } from '../../hooks/use-link'
import { useHub } from '../../hooks/use-runtime'
import { loadNextPage, useDiffStore } from '../../stores/diffs'
import { Banner, Button, LoadingState } from '../ui'

type Props = { machineId: string; path: string; page: number }

/** Stands where a file's hunks run out, and fetches the next ones. */
export function NextPage({ machineId, path, page }: Props) {
  const hub = useHub()
  const block = useLinkBlock(machineId)
  const diffId = useDiffStore((state) => state[machineId]?.diff?.id)
  const isRefreshing = useDiffStore((state) => state[machineId]?.progress?.status === 'loading')
  const progress = useDiffStore((state) => state[machineId]?.progressByPath.get(path))

  const isLive = block === null
  useEffect(() => {
    if (isLive) loadNextPage(hub, machineId, path)
  }, [hub, machineId, path, isLive, diffId, page])

  if (block) {
    return <Banner text={block} detail="This loads once the link is back." style={styles.banner} />
  }
  if (!progress || progress.status === 'loading' || isRefreshing) {
    return <LoadingState label="Loading the hunks" />
  }
  return (
    <Banner
      tone="error"
      text={progress.message}
      action={
        <Button compact label="Try again" onPress={() => loadNextPage(hub, machineId, path)} />
      }
      style={styles.banner}
    />
  )
}

const styles = StyleSheet.create({ banner: { margin: space.sm } })
