import type { Approval } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { radius, size, space } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import { Pressable, StyleSheet, View } from 'react-native'
import { rememberApproval } from '../../stores/approvals'
import { useTheme } from '../../theme/use-theme'
import { Text } from '../ui'
import { Outcome } from './Outcome'
import { UnsentText } from './UnsentText'

const MAX_COMMAND_LENGTH = 240

type Props = { machineId: string; approval: Approval }

/** A closed request's line in the conversation, which opens the whole card. */
export function ClosedRequest({ machineId, approval }: Props) {
  const { colors } = useTheme()
  const navigation = useNavigation()
  const { id, kind, body, summary } = approval
  const whole =
    kind !== 'plan' &&
    body &&
    body.questions.length === 0 &&
    body.command.length <= MAX_COMMAND_LENGTH
  const asked = whole && body.command ? { text: reveal(body.command), form: 'code' } : summary

  function openCard() {
    rememberApproval(machineId, approval)
    navigation.navigate('Approval', { machineId, approvalId: id })
  }

  return (
    <View style={styles.item}>
      <Pressable
        role="button"
        style={({ pressed }) => [styles.line, pressed && { backgroundColor: colors.well }]}
        onPress={openCard}
      >
        <Outcome machineId={machineId} approval={approval} variant="small">
          <Text variant={asked.form === 'code' ? 'code' : 'small'}>{asked.text}</Text>
        </Outcome>
      </Pressable>
      <UnsentText machineId={machineId} approval={approval} />
    </View>
  )
}

const styles = StyleSheet.create({
  item: { gap: space.sm },
  line: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.sm },
})
