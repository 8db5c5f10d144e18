import { wordForAgent } from '../conversation/sent-message'
import type { Services } from '../services'
import type { Agent, AgentHost } from './agent'

export type AgentFactory = (host: AgentHost) => Agent

/** Makes an adapter, and leads what it reports to the services. */
export function hostAgent(createAgent: AgentFactory, services: Services): Agent {
  const { settings, now, sessions, approvals, messages, timelines } = services
  const agent: Agent = createAgent({
    settings,
    now,
    sessionChanged(facts) {
      const known = sessions.find(facts.id)
      sessions.update(agent, facts)
      if (!known) sessions.noteRequests(facts.id, approvals.openRequests(facts.id).length > 0, 0)
      else if (known.facts.conversationId !== facts.conversationId) timelines.reset(facts.id)
    },
    sessionEnded: (sessionId) => endSession(sessionId, services),
    promptOpened: (prompt) => approvals.open(prompt),
    promptOutOfReach: (key, reason) => approvals.markOutOfReach(key, reason),
    promptClosed: (key, closing) => approvals.close(key, closing),
    messageSettled: (messageId, delivery) => messages.settle(messageId, delivery),
    itemsChanged: (sessionId, items) => timelines.itemsChanged(sessionId, items),
    textStreamed: (...piece) => timelines.textStreamed(...piece),
    conversationReplaced: (sessionId) => timelines.reset(sessionId),
    unsettled: (sessionId) => ({
      prompts: approvals.openRequests(sessionId).map(({ key, memo }) => ({ key, memo })),
      unconfirmed: approvals.unconfirmedIn(sessionId).map(({ key, memo }) => ({ key, memo })),
      messages: messages
        .withAgent(sessionId)
        .map((message) => ({ id: message.id, text: wordForAgent(message), at: message.at })),
    }),
  })
  return agent
}

/** Closes what the helper's last run left open in sessions that no adapter has found again. */
export function endVanishedSessions(services: Services): void {
  const sessionIds = new Set([
    ...services.approvals.openRequests().map(({ asked }) => asked.sessionId),
    ...services.messages.withAgent().map(({ sessionId }) => sessionId),
  ])
  for (const sessionId of sessionIds) {
    if (services.sessions.find(sessionId)) continue
    endSession(sessionId, services, 'The helper restarted, and no longer finds this session.')
  }
}

function endSession(sessionId: string, services: Services, reason = 'The session ended.'): void {
  const { sessions, approvals, messages } = services
  sessions.end(sessionId)
  for (const { key } of approvals.openRequests(sessionId)) {
    approvals.close(key, { by: 'agent', reason, outcome: null })
  }
  for (const { id } of messages.withAgent(sessionId)) {
    messages.settle(id, { status: 'dropped', reason })
  }
}
