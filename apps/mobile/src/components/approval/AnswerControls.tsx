import type { ApprovalOption } from '@farnod/shared/schema'
import { space } from '@farnod/shared/theme'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLinkBlock } from '../../hooks/use-link'
import { statusOf, type Request } from '../../services/request'
import { Banner } from '../ui'
import { ChoiceButton } from './ChoiceButton'
import { arrangeChoices, confirmRowIndex, toChoice, type Choice } from './choices'
import { ConfirmRow } from './ConfirmRow'
import { KeptInView } from './KeptInView'
import { useSteadiness } from './layout-shifts'
import { NoteSheet } from './NoteSheet'
import type { AnswerForm } from './use-answer-form'
import { useAnswering } from './use-answering'

type Props = { machineId: string; request: Request; options: ApprovalOption[]; form: AnswerForm }

export function AnswerControls({ machineId, request, options, form }: Props) {
  const answering = useAnswering(machineId, request, form)
  const { stage } = answering
  const { ref, steady, unsettle } = useSteadiness()
  const blocked = useLinkBlock(machineId) !== null || statusOf(request) !== 'pending'
  const [rowHeights, setRowHeights] = useState<Record<number, number>>({})
  // A card that is opened again starts at its command, and not at an old refusal.
  const [earlierAttempt] = useState(request.attempt)

  const choices = options.map((option) => toChoice(option, request.tier))
  const rows = arrangeChoices(choices)
  const confirmAt = stage.name === 'confirming' ? confirmRowIndex(rows, stage.choice) : null
  if (confirmAt === rows.length) rows.push([])

  const refusal = request.attempt.status === 'refused' ? request.attempt.message : null
  const problem = (stage.name === 'choosing' && stage.problem) || refusal
  const isOff = ({ effect, input }: Choice) => {
    const open = stage.name === 'choosing' || effect === 'deny'
    return blocked || !steady || !open || (input === 'replies' && !form.complete)
  }
  // Choices come back where the finger just was.
  function cancel() {
    answering.cancel()
    unsettle()
  }
  return (
    <>
      {problem && (
        <KeptInView active={problem !== refusal || request.attempt !== earlierAttempt}>
          <Banner tone="error" text={problem} />
        </KeptInView>
      )}
      <View ref={ref} collapsable={false} style={styles.rows}>
        {rows.map((row, index) =>
          stage.name === 'confirming' && index === confirmAt ? (
            // As tall as the row that it replaces, so that nothing moves.
            <KeptInView
              key="confirm"
              style={[styles.row, styles.wrapping, { minHeight: rowHeights[index] }]}
            >
              <ConfirmRow
                choice={stage.choice}
                disabled={blocked || !steady}
                onConfirm={() => answering.complete(stage.choice)}
                onCancel={cancel}
              />
            </KeptInView>
          ) : (
            <View
              key={index}
              style={styles.row}
              onLayout={({ nativeEvent: { layout } }) =>
                setRowHeights((heights) => ({ ...heights, [index]: layout.height }))
              }
            >
              {row.map((choice) => (
                <ChoiceButton
                  key={choice.id}
                  choice={choice}
                  among={choices}
                  disabled={isOff(choice)}
                  answering={answering}
                />
              ))}
            </View>
          ),
        )}
      </View>
      {stage.name === 'noting' && (
        <NoteSheet
          title={stage.choice.label}
          form={form}
          disabled={blocked}
          onSend={() => answering.press(stage.choice)}
          onClose={cancel}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  // In large text one button goes under the other, rather than break its word.
  wrapping: { flexWrap: 'wrap', alignContent: 'stretch' },
})
