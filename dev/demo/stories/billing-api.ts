import type { Step } from '../../rig'
import { speak, type Scene, type Story } from '../story'

// Together these keep the turn running for about an hour.
const REPLAY_BATCHES = 120
const BATCH_MS = 30_000

const REPLAY_SCRIPT = `import { deliver } from '../src/webhooks.js'

const batch = Number(process.argv[2])
let retried = 0
for (let event = 0; event < 50; event++) {
  let failures = (event * batch) % 7 === 3 ? 2 : 0
  const post = async () => (failures-- > 0 ? { ok: false, status: 503 } : { ok: true, status: 200 })
  const { attempts } = await deliver({ event }, post, async () => {})
  if (attempts > 1) retried++
}
console.log(\`Batch \${batch}: 50 delivered, \${retried} after a retry\`)
`

function replayFrom(batch: number): Step[] {
  if (batch > REPLAY_BATCHES) return [speak('The replay is over. The retries are ready to review.')]
  return [
    { run: `node scripts/replay.js ${batch}`, ask: false },
    ...(batch % 4 === 0 ? [speak(`${batch} of ${REPLAY_BATCHES} batches are replayed.`)] : []),
    { wait: BATCH_MS },
    () => replayFrom(batch + 1),
  ]
}

const webhooks: Scene = {
  agent: 'codex',
  title: 'Retry failed webhooks',
  prompt: 'Retry failed webhooks with a backoff, then replay last week’s failures against it',
  until: 'takes a while',
  steps: [
    { read: 'src/webhooks.js' },
    {
      edit: 'src/webhooks.js',
      from: `export async function deliver(event, post) {
  const response = await post(event)
  return { delivered: response.ok, attempts: 1 }`,
      to: `import { setTimeout as sleep } from 'node:timers/promises'

const MAX_ATTEMPTS = 5

export async function deliver(event, post, wait = sleep) {
  for (let attempts = 1; ; attempts++) {
    const response = await post(event)
    const worthRetrying = response.status >= 500 && attempts < MAX_ATTEMPTS
    if (!worthRetrying) return { delivered: response.ok, attempts }
    await wait(2 ** attempts * 1000)
  }`,
    },
    { write: 'scripts/replay.js', content: REPLAY_SCRIPT },
    {
      say: `\`deliver\` now retries:

1. Only after a **5xx**, since a 4xx would fail again.
2. After 2, 4, 8 and 16 seconds.
3. Five attempts at most.

The replay takes a while. Add to this turn or stop it whenever you like.`,
    },
    ...replayFrom(1),
  ],
}

const invoiceTests: Scene = {
  agent: 'claude',
  title: 'Tidy the invoice tests',
  prompt: 'Tidy the invoice tests. Nobody can tell what they check.',
  until: 'Nothing is committed yet',
  steps: [
    { say: "I'll read the tests beside the code that they cover." },
    [{ read: 'test/invoices.js' }, { read: 'src/due-date.js' }],
    {
      edit: 'test/invoices.js',
      from: `test('due date 1', () => assert.equal(dueDate('2027-03-01'), '2027-03-31'))
test('due date 2', () => assert.equal(dueDate('2027-12-15'), '2028-01-14'))
test('due date 2 again', () => assert.equal(dueDate('2027-12-15'), '2028-01-14'))`,
      to: `const cases = [
  ['within a month', '2027-03-01', '2027-03-31'],
  ['across the new year', '2027-12-15', '2028-01-14'],
  ['across a leap day', '2028-02-10', '2028-03-11'],
]

for (const [when, issued, due] of cases) {
  test(\`an invoice is due in 30 days \${when}\`, () => assert.equal(dueDate(issued), due))
}`,
    },
    { run: 'npm test', reason: 'Run the tests' },
    {
      say: `## What changed

- The cases are one table in \`test/invoices.js\`, and each is named for what it checks.
- A duplicate is gone.
- The **leap-year invoice** had no test, and has one now.

Nothing is committed yet.`,
    },
  ],
}

export const billingApi: Story = {
  project: 'billing-api',
  explanation: `There are two separate changes here:

- \`src/webhooks.js\` tries a delivery up to **five times**, and doubles the wait each time. A customer may get an event twice, so their handler must allow for that.
- \`test/invoices.js\` checks the same dates as a table, with the leap day added. It changes no behaviour.`,
  scenes: [webhooks, invoiceTests],
}
