import { higherTier, type ApprovalOption, type Tier } from '@farnod/shared/schema'

export const HOLD_MS = 1500
export const HOLD_HINT = "Hold for 1.5 s, then confirm it's you"

const GESTURES = { read: 'tap', write: 'confirm', destructive: 'hold' } as const

/** An option, with what it takes to choose it. */
export type Choice = ApprovalOption & { gesture: (typeof GESTURES)[Tier] }

export function toChoice(option: ApprovalOption, requestTier: Tier): Choice {
  const tier = higherTier(requestTier, option.tier)
  return { ...option, gesture: option.effect === 'deny' ? 'tap' : GESTURES[tier] }
}

/** One choice a row, in the agent's order. Only a denial and its form with a note share one. */
export function arrangeChoices(choices: Choice[]): Choice[][] {
  const rows = choices.map((choice) => [choice])
  const [deny, denyWithNote] = choices.slice(-2)
  if (deny?.effect !== 'deny' || denyWithNote?.input !== 'note') return rows
  return [...rows.slice(0, -2), [deny, denyWithNote]]
}

/** "Confirm" takes the next row's place, so a double tap's second touch can't land on it. */
export function confirmRowIndex(rows: Choice[][], chosen: Choice): number {
  const index = rows.findIndex((row) => row.some(({ id }) => id === chosen.id))
  return index > 0 && index === rows.length - 1 ? index - 1 : index + 1
}
