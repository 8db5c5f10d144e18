import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{packages,apps/helper,bench,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
    // A file's tests share an agent, so after a failure each of the rest would wait out its time.
    bail: 1,
    // Most tests wait on real agents, so two cores keep three files busy.
    maxWorkers: 3,
  },
})
