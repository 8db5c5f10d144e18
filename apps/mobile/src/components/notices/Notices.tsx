import { space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { dismissNotice, useNoticeStore } from '../../stores/notices'
import { Banner, column } from '../ui'

export function Notices() {
  const notices = useNoticeStore((state) => state.notices)
  const { top } = useSafeAreaInsets()
  if (notices.length === 0) return null
  return (
    <View style={[column, styles.notices, { top: top + space.sm }]}>
      {notices.map((notice) => (
        <Banner key={notice} tone="error" text={notice} onDismiss={() => dismissNotice(notice)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ notices: { position: 'absolute', gap: space.sm } })
