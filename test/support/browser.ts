import { formatAddress } from '@farnod/shared/schema'
import { test as base, expect } from '@playwright/test'
import { startComputer, type Computer } from '../../dev/rig'
import { guardContext, type Guard } from './page-guard'

export { hold, openSession, pair } from './app-steps'
export { expect }

type Fixtures = {
  /** Fails the test on a console error or a stray request, unless it was allowed here. */
  guard: Guard
  /** Starts a computer that ends with the test. */
  startComputer: typeof startComputer
  computer: Computer
}

export const test = base.extend<Fixtures>({
  guard: [
    async ({ context, baseURL }, use) => {
      const guard = guardContext(context, baseURL ?? '')
      await use(guard)
      expect(guard.faults(), 'console errors and stray requests').toEqual([])
    },
    { auto: true },
  ],

  startComputer: async ({ guard }, use, testInfo) => {
    const computers: Computer[] = []
    await use(async (options) => {
      const computer = await startComputer(options)
      computers.push(computer)
      guard.allowHost(formatAddress(computer.helper.address))
      return computer
    })
    for (const { name, helper, stop } of computers) {
      if (testInfo.errors.length > 0) await testInfo.attach(name, { body: helper.output() })
      await stop()
    }
  },

  computer: async ({ startComputer }, use) => use(await startComputer()),
})
