import { higherTier, type Tier } from '@farnod/shared/schema'
import { rateAction } from './actions'
import { rateCommand } from './command'
import { Findings } from './findings'
import { toolCanDestroy } from './mcp'
import { Unreadable } from './shell/limits'
import type { Action, Grant, Place, Rating } from './subject'
import { SOME_NAME } from './value'

const MAX_ACTIONS = 500

/** Whatever goes wrong in a rating, the request is one whose effect can't be read. */
function safely(rate: (findings: Findings) => void): Rating {
  const findings = new Findings()
  try {
    rate(findings)
  } catch (error) {
    const text = error instanceof Unreadable ? error.message : "Can't be checked"
    findings.add({ tier: 'destructive', text })
  }
  return findings.rating()
}

/** A request takes the highest tier of its actions. */
export function rateActions(actions: Action[], place: Place): Rating {
  return safely((findings) => {
    if (actions.length === 0) throw new Unreadable("Doesn't say what it would do")
    if (actions.length > MAX_ACTIONS) throw new Unreadable('Does too many things to check')
    for (const action of actions) rateAction(action, place, findings)
  })
}

/** The tier of the worst that a standing grant would admit, and at least write. */
export function rateGrant(grant: Grant, place: Place): Tier {
  switch (grant.kind) {
    case 'prefix': {
      const { tier } = safely((findings) => {
        rateCommand(grant.prefix, place, findings, true)
        // After a prefix such as `CI=1` or `time`, the next word is itself a command.
        rateCommand(`${grant.prefix} ${SOME_NAME}`, place, findings)
      })
      return higherTier('write', tier)
    }
    case 'repeat':
      return higherTier('write', rateActions([grant.action], place).tier)
    case 'tool':
      return grant.tool === null || toolCanDestroy(grant.tool) ? 'destructive' : 'write'
    default:
      return 'destructive'
  }
}
