import { AGENT_NAMES, MAX_MESSAGE_LENGTH } from '@farnod/shared/schema'
import { maxTextScale, size, space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import type { SessionIds } from '../../services/session-key'
import { editDraft, showNextDraft } from '../../stores/drafts'
import { useSessionStore } from '../../stores/sessions'
import { Button, Footer, IconButton, Text } from '../ui'
import { AnchorLine } from './AnchorLine'
import { ComposeChips } from './ComposeChips'
import { MessageField } from './MessageField'
import { useComposer } from './use-composer'

const TOO_LONG = `A message holds up to ${MAX_MESSAGE_LENGTH / 1000},000 characters. Send it in parts.`

export function ComposeBar(ids: SessionIds) {
  const agent = useSessionStore((sessions) => sessions[ids.machineId]?.[ids.sessionId]?.agent)
  const composer = useComposer(ids)
  const { draft, sending, dictation } = composer
  const tooLong = draft.text.length > MAX_MESSAGE_LENGTH
  const hint = tooLong ? TOO_LONG : (sending.sessionBlock ?? dictation.hint)

  return (
    <Footer>
      <ComposeChips
        setAside={composer.setAside}
        onNextDraft={() => {
          dictation.abandon()
          showNextDraft(ids)
        }}
        onInsert={composer.insert}
      />
      {draft.comment && (
        <View style={styles.comment}>
          <View style={styles.fill}>
            <AnchorLine anchor={draft.comment} />
          </View>
          <IconButton
            icon="close"
            label="Untie from the file"
            onPress={() => editDraft(ids, { comment: null })}
          />
        </View>
      )}
      <View style={styles.line}>
        <MessageField
          label={`Message ${agent ? AGENT_NAMES[agent] : 'the agent'}`}
          composer={composer}
        />
        <Button
          label={sending.label}
          variant="primary"
          disabled={sending.block !== null || tooLong || !draft.text.trim()}
          maxFontSizeMultiplier={maxTextScale.bar}
          style={styles.send}
          onPress={composer.submit}
        />
      </View>
      {hint && (
        <Text role="status" variant="small" tone="soft" maxFontSizeMultiplier={maxTextScale.bar}>
          {hint}
        </Text>
      )}
    </Footer>
  )
}

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  send: { minHeight: size.control, maxWidth: '42%' },
})
