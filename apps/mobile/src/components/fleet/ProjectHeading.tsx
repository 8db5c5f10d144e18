import type { Project } from '@farnod/shared/schema'
import { radius, space, stroke } from '@farnod/shared/theme'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Text } from '../ui'

type Props = {
  project: Project
  machineName: string
  /** Another project on the computer has the same name, so the path tells them apart. */
  sharesName: boolean
}

/** The top of a project's card. Its session rows draw the rest. */
export const ProjectHeading = memo(function ProjectHeading(props: Props) {
  const { project, machineName, sharesName } = props
  const { colors } = useTheme()
  return (
    <View style={[styles.top, { backgroundColor: colors.card, borderColor: colors.outline }]}>
      <View style={styles.line}>
        <Text role="heading" aria-level={3} variant="title" numberOfLines={2} style={styles.name}>
          {project.name}
        </Text>
        <Text variant="small" tone="soft" numberOfLines={1} style={styles.name}>
          on {machineName}
        </Text>
      </View>
      {sharesName && (
        <Text variant="code" tone="soft">
          {project.path}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  top: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: stroke.outline,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { maxWidth: '100%' },
})
