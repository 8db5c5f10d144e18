import type { Redirection } from 'unbash'
import { rateRead, showPath } from '../paths/effects'
import { zoneOf } from '../paths/zones'
import { SOME_NAME, type Site, type Value } from '../value'
import { expandText, expandWord, joinParts, siteOf, type Frame } from './expand'
import type { Input } from './scope'

const MEANT_EMPTY = /\/(__init__\.py|py\.typed|\.(git)?keep|\.nojekyll)$/

/** Rates a command's redirections around `run`, which gets the input that they give it. */
export function withRedirects(
  redirects: readonly Redirection[],
  frame: Frame,
  piped: Input | null,
  run: (input: Input | null) => Value,
  lastOperand?: string,
): Value {
  const { scope } = frame
  const { place, budget, traces } = scope.review
  const written: { path: string; site: Site; keeps: boolean }[] = []
  let input = piped

  for (const redirect of redirects) {
    const site = siteOf(redirect, frame)
    const { descriptor } = redirect
    const feeds = !descriptor || (descriptor.type === 'FileDescriptor' && descriptor.value === 0)
    if (redirect.type === 'HereDoc') {
      const { body } = redirect
      budget.spend(body.text.length)
      const value: Value = body.parts
        ? joinParts(body.parts, frame)
        : { text: body.text, origin: 'typed' }
      if (feeds) input = { ...value, site: siteOf(body, frame), via: 'text' }
    } else if (redirect.target && redirect.type === 'HereString') {
      const text = expandText(redirect.target, frame)
      if (feeds) input = { ...text, via: 'text' }
    } else if (redirect.target) {
      const { operator } = redirect
      for (const { text } of expandWord(redirect.target, frame)) {
        if (operator.endsWith('&') && /^(\d+-?|-)$/.test(text)) continue
        const path = scope.resolve(text)
        if (operator === '<' && zoneOf(path, place) !== 'socket') {
          const secret = rateRead(path, place)
          scope.report(secret, site)
          const origin = secret ? 'secret' : 'files'
          if (feeds)
            input = path === '/dev/null' ? null : { text: SOME_NAME, origin, site, via: 'file' }
          continue
        }
        const keeps = operator.endsWith('>>') || operator === '<>'
        scope.reportChange(path, keeps ? 'edit' : 'replace', site)
        if (!descriptor) written.push({ path, site, keeps })
      }
    }
  }

  const output = run(input)
  for (const { path, site, keeps } of written) {
    const earlier = keeps ? traces.contents.get(path) : undefined
    const text = earlier ? `${earlier.text}\n${output.text}` : output.text
    traces.contents.set(path, text === input?.text ? input : { text, origin: output.origin, site })
    // Both `sort a > a` and `git show HEAD:a > a` lose what the file held.
    const readsIt =
      output.origin === 'files' &&
      !!lastOperand &&
      scope.resolve(lastOperand.replace(/^[^:]*:/, '')) === path
    const empties = output.text === '' && !MEANT_EMPTY.test(path)
    if (keeps || !(readsIt || empties) || !path.startsWith(`${place.projectRoot}/`)) continue
    scope.report(
      {
        tier: 'destructive',
        text: `${readsIt ? 'Overwrites' : 'Empties'} ${showPath(path, place)}`,
      },
      site,
    )
  }
  return output
}
