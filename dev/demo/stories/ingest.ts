import { speak, withOutput, type Story } from '../story'
import { firstRequestRaised } from './storefront'

export const ingest: Story = {
  project: 'ingest',
  explanation:
    'The importer searched its whole list for every row, so twice the rows took **four times** as long. A `Map` finds a product at once, and keeps the order in which products first appear.',
  scenes: [
    {
      agent: 'codex',
      title: 'Speed up the importer',
      prompt: 'Speed up the importer. The nightly file takes far too long.',
      until: 'See whether the order',
      steps: [
        [{ read: 'src/importer.js' }, { read: 'test/importer.js' }],
        {
          say: 'Each row runs `products.find`, so the import is **quadratic**. A `Map` cures that.',
        },
        {
          edit: 'src/importer.js',
          from: `  const products = []
  for (const line of csv.trim().split('\\n').slice(1)) {
    const [sku, count] = line.split(',')
    const known = products.find((product) => product.sku === sku)
    if (known) known.count += Number(count)
    else products.push({ sku, count: Number(count) })
  }
  return products`,
          to: `  const counts = new Map()
  for (const line of csv.trim().split('\\n').slice(1)) {
    const [sku, count] = line.split(',')
    counts.set(sku, (counts.get(sku) ?? 0) + Number(count))
  }
  return Array.from(counts, ([sku, count]) => ({ sku, count }))`,
        },
        {
          say: "Before I call it done, I'd like to check the file's history for a reason to keep the list.",
        },
        { wait: firstRequestRaised },
        {
          run: 'git log -p -5 -- src/importer.js',
          reason: 'See whether the order of products ever mattered',
        },
        withOutput(() => [
          { run: 'npm test', ask: false },
          withOutput(() => [
            speak(
              'Nothing in the history needs the list. The order stays the same, and the test passes.',
            ),
          ]),
        ]),
      ],
    },
  ],
}
