import { expect, test } from 'vitest'
import { advance, PENDING } from './progress'

const phone = { id: 'one', name: 'Phone' }
const passed = { type: 'passed', answer: { phone, optionId: 'yes', effect: 'allow' } }
const outOfReach = { type: 'outOfReach', reason: 'Cut off.' }
const closed = (by, outcome = null, typist = null) => ({
  type: 'closed',
  closing: { by, outcome, reason: 'The turn ended.' },
  at: 5,
  typist,
})

test.for([
  ['an answer is on its way', [passed], { status: 'answering', phone }],
  ['the adapter refuses it', [passed, { type: 'refused' }], { status: 'pending' }],
  ['a replay meets an answer on its way', [passed, { type: 'inReach' }], { status: 'answering' }],
  ['the prompt is out of reach', [passed, outOfReach], { status: 'fallback_keyboard' }],
  ['it is in reach again', [outOfReach, { type: 'inReach' }], { status: 'pending' }],
  [
    'it closes after an answer',
    [passed, closed('unknown')],
    { status: 'answered_app', outcome: 'allow' },
  ],
  ['it closes with no answer', [closed('unknown')], { status: 'answered_keyboard', outcome: null }],
  [
    'an answer that never arrived is forgotten',
    [passed, outOfReach, { type: 'inReach' }, closed('unknown', 'allow')],
    { status: 'answered_keyboard' },
  ],
  [
    'the outcome contradicts the answer',
    [passed, closed('unknown'), closed('unknown', 'deny')],
    { status: 'answered_keyboard', outcome: 'deny' },
  ],
  [
    'the keyboard gave the same answer first',
    [passed, closed('keyboard'), closed('unknown', 'allow')],
    { status: 'answered_keyboard', outcome: 'allow' },
  ],
  [
    "a phone's keys close it",
    [closed('unknown', null, phone), closed('keyboard', 'deny')],
    { status: 'answered_app', phone, chosenOptionId: null, outcome: 'deny' },
  ],
  [
    'a withdrawn prompt then closes',
    [closed('agent'), closed('unknown')],
    { status: 'expired_session' },
  ],
  [
    'a closed request gets a late answer',
    [closed('keyboard'), passed, outOfReach],
    { status: 'answered_keyboard' },
  ],
])('%s', ([, steps, state]) => {
  expect(steps.reduce(advance, PENDING).state).toMatchObject(state)
})
