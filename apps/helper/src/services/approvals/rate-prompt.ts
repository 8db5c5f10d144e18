import {
  higherTier,
  type Approval,
  type ApprovalBody,
  type ApprovalOption,
  type Tier,
} from '@farnod/shared/schema'
import { reveal, shorten } from '@farnod/shared/text'
import type { Prompt, PromptOption } from '../agents/agent'
import { rateActions, rateGrant } from '../risk/rate'
import type { Place } from '../risk/subject'

type RatedPrompt = Pick<Approval, 'tier' | 'summary'> & { body: ApprovalBody }

const MAX_SUMMARY_COMMAND_LENGTH = 80
const MAX_SUMMARY_LENGTH = 140
const SUMMARY_REASONS = 2

export function ratePrompt(prompt: Prompt, place: Place): RatedPrompt {
  const { tier, reasons } = rateActions(prompt.actions, place)
  // Spans index the rated command, so they mean nothing in any other text.
  const spansFit = prompt.actions.every(
    (action) => action.kind !== 'command' || action.command === prompt.command,
  )
  const body: ApprovalBody = {
    title: prompt.title,
    command: prompt.command,
    cwd: prompt.cwd,
    reasons: spansFit ? reasons : reasons.map((reason) => ({ ...reason, spans: [] })),
    agentReason: prompt.agentReason ?? null,
    details: prompt.details ?? [],
    files: prompt.files ?? [],
    questions: prompt.questions ?? [],
    options: prompt.options.map((option) => rateOption(option, tier, place)),
    denyEffect: prompt.denyEffect,
    notice: prompt.notice ?? null,
  }
  return { tier, body, summary: summarise(prompt, body, tier) }
}

function rateOption({ grants, ...option }: PromptOption, tier: Tier, place: Place): ApprovalOption {
  const tiers = grants.map((grant) => rateGrant(grant, place))
  const floor = option.scope === null ? tier : higherTier(tier, 'write')
  return { ...option, tier: tiers.reduce(higherTier, floor) }
}

function summarise({ kind }: Prompt, body: ApprovalBody, tier: Tier): Approval['summary'] {
  const { command } = body
  if (kind === 'command' && command.length <= MAX_SUMMARY_COMMAND_LENGTH) {
    if (!command.includes('\n')) return { text: reveal(command), form: 'code' }
  }
  const reasons = body.reasons.filter((reason) => reason.tier === tier).map(({ text }) => text)
  const more = reasons.length > SUMMARY_REASONS ? ', and more' : ''
  const effects = kind === 'other' || kind === 'plan' ? '' : joinReasons(reasons) + more
  const text = body.questions[0]?.text ?? (effects || body.title)
  return { text: reveal(shorten(text, MAX_SUMMARY_LENGTH)), form: 'prose' }
}

function joinReasons(reasons: string[]): string {
  return reasons
    .slice(0, SUMMARY_REASONS)
    .map((text, index) => (index === 0 ? text : text.replace(/^[A-Z](?=[a-z ])/, lowerCase)))
    .join('; ')
}

const lowerCase = (text: string) => text.toLowerCase()
