import type { ClosedState } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { space } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Age, Icon, Span, Text } from '../ui'
import type { StatusWords } from './describe-status'

const OUTCOMES = { allow: 'allowed', deny: 'denied' }

type Props = {
  words: StatusWords
  /** Adds the outcome and its age. */
  closed?: Pick<ClosedState, 'outcome' | 'answeredAt'> & { machineId: string }
  variant: 'body' | 'small'
  children?: ReactNode
}

export function StatusLine({ words, closed, variant, children }: Props) {
  return (
    <View style={styles.line}>
      <Icon name={words.icon} size={variant === 'body' ? 24 : 18} />
      <View style={styles.words}>
        <Text variant={variant} tone="soft">
          <Span font="strong" tone="ink">
            {words.title}
          </Span>
          {closed?.outcome && ` · ${OUTCOMES[closed.outcome]}`}
          {closed && (
            <>
              {' · '}
              <Age machineId={closed.machineId} at={closed.answeredAt} />
              {'\u00a0ago'}
            </>
          )}
        </Text>
        {children}
        {words.detail && (
          <Text variant="small" tone="soft">
            {reveal(words.detail)}
          </Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
})
