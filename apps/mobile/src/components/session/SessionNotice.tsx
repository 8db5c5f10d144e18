import { space } from '@farnod/shared/theme'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Banner } from '../ui'

type Props = { text: string }

/** Key it by its text, so that a new notice shows although the last was dismissed. */
export function SessionNotice({ text }: Props) {
  const [dismissed, setDismissed] = useState(false)
  if (dismissed) return null
  return (
    <Banner
      role="status"
      icon="information-outline"
      text={text}
      style={styles.notice}
      onDismiss={() => setDismissed(true)}
    />
  )
}

const styles = StyleSheet.create({ notice: { marginBottom: space.md } })
