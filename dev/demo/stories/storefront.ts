import { createGate } from '../../rig'
import { codeBlock, speak, withOutput, type Scene, type Story } from '../story'

/** The other requests come after the destructive one, so that Home leads with it. */
export const firstRequestRaised = createGate()

const stalePrices: Scene = {
  agent: 'claude',
  title: 'Fix the stale prices',
  prompt: 'The production build still shows last month’s prices. Find out why, and fix it.',
  until: 'Rebuild from a clean copy',
  opens: firstRequestRaised,
  steps: [
    { say: "I'll follow a price from its source to the built page." },
    [{ read: 'scripts/build.js' }, { read: 'src/prices.json' }, { read: '.cache/prices.json' }],
    { run: 'grep -rn reuseCache build.json scripts', reason: 'Find what controls the cache' },
    { run: 'git diff -- build.json', reason: 'See what changed in the build settings' },
    {
      say: `The source is right, but the build reads an **old cache**:

| Product | Source | Cache |
| --- | --- | --- |
| Enamel mug | €14.00 | €12.00 |
| Linen apron | €39.00 | €35.00 |

An uncommitted edit to \`build.json\` turned \`reuseCache\` on. I'll drop that edit with the cache, and build again.`,
    },
    {
      run: 'rm -rf dist .cache && git checkout origin/main -- build.json && npm run build -- --mode production',
      reason: 'Rebuild from a clean copy of main',
    },
    withOutput(() => [
      { run: 'cat dist/index.html', reason: 'Check the built prices' },
      speak(
        'The build has the current prices now: the mug is **€14.00** and the apron **€39.00**. `build.json` matches `main` again, and I touched nothing else.',
      ),
    ]),
  ],
}

const ORDER_SCHEMA = `import { shape } from 'shape'

export const orderSchema = shape({
  email: {
    test: (email) => /^[^@\\s]+@[^@\\s]+$/.test(email),
    message: 'Enter an email address such as name@example.com.',
  },
  postcode: {
    test: (postcode) => /^\\d{5}$/.test(postcode),
    message: 'A postcode has five digits.',
  },
  total: {
    test: (cents) => Number.isInteger(cents) && cents >= 0,
    message: 'The total is not valid. Reload the basket.',
  },
})
`

const checkoutForm: Scene = {
  agent: 'codex',
  title: 'Validate the checkout form',
  prompt: 'Validate the checkout form before we charge anyone',
  until: 'Add the validation package',
  steps: [
    { say: "First I'll make sure that this branch is current." },
    { run: 'git fetch origin', reason: 'Check for newer work on the checkout' },
    [{ read: 'src/checkout/form.js' }, { read: 'vendor/shape/index.js' }],
    { write: 'src/checkout/schema.js', content: ORDER_SCHEMA },
    {
      edit: 'src/checkout/form.js',
      from: "import { charge, sendReceipt } from './payments.js'",
      to: "import { charge, sendReceipt } from './payments.js'\nimport { orderSchema } from './schema.js'",
    },
    {
      edit: 'src/checkout/form.js',
      from: `  const order = { ...input }

  if (order.total > 0) {
    charge(order)
    sendReceipt(order.email, order.id)`,
      to: `  const order = orderSchema.parse(input)

  if (order.total >= 0) {
    await charge(order)
    await sendReceipt(order.email, order.id, { attachInvoice: true, postcode: order.postcode })`,
    },
    {
      say: `\`submit\` now checks the order before any money moves:

${codeBlock('const order = orderSchema.parse(input)', 'js')}

- **Email**, **postcode** and **total** each have their own message.
- The charge is awaited, so a failed one no longer empties the basket.

The schema uses the \`shape\` package in \`vendor/\`, which is not installed yet.`,
    },
    { wait: firstRequestRaised },
    { run: 'npm install ./vendor/shape', reason: 'Add the validation package to the project' },
    withOutput(() => [
      { run: 'npm test', ask: false },
      withOutput(() => [
        speak('`shape` is installed and the tests pass. The diff is ready to review.'),
      ]),
    ]),
  ],
}

export const storefront: Story = {
  project: 'storefront',
  uncommitted: {
    'build.json': '{\n  "prices": "src/prices.json",\n  "reuseCache": true\n}\n',
    '.cache/prices.json': '{ "Enamel mug": 1200, "Linen apron": 3500, "Walnut board": 6200 }\n',
    'dist/index.html': '<ul><li>Enamel mug: €12.00</li><li>Linen apron: €35.00</li></ul>\n',
  },
  explanation: `Two things are going on in this repository:

1. **The checkout.** \`submit\` charged whatever the form held. With \`orderSchema\`, a bad order is refused first.
2. **The build.** With \`reuseCache\` on, it keeps the prices in \`.cache/\` however old they are.

One line deserves a second look: \`order.total >= 0\` also charges a total of zero.`,
  scenes: [stalePrices, checkoutForm],
}
