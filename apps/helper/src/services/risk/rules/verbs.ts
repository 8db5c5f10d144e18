import { wordSet } from '../value'

const ALARMS: [effect: string, verbs: Set<string>][] = [
  [
    'delete something',
    wordSet(`delete del destroy purge remove rm rmi rmdir rmrf unlink erase wipe nuke prune drop
      tear truncate flush empty deinit clean cleanup clear distclean mrproper clobber shred trash
      teardown discard expunge obliterate evict forget uninstall deprovision decommission
      undeploy unregister deregister zap implode scrub autoremove undefine abandon gc userdel
      invalidate expire`),
  ],
  [
    'overwrite data',
    wordSet(
      'reset rollback restore overwrite downgrade reseed recreate reinit rewrite unapply flash revert undo',
    ),
  ],
  [
    'publish or deploy',
    wordSet(
      'deploy redeploy publish unpublish release promote ship shipit rollout upload push yank submit',
    ),
  ],
  ['stop something', wordSet('kill terminate shutdown reboot poweroff halt drain failover')],
  ['take access away', wordSet('revoke rotate unpair deactivate suspend ban offboard')],
]

/** A name that starts with one of these does that to its subject: `test:delete`, `build-release`. */
const CALM = wordSet(`get list ls show describe view status info search find check test tests
  spec lint validate verify inspect read fetch query count diff log logs history help print plan
  preview build compile assemble bundle generate gen new add create make analyze analyse audit
  explain report bench benchmark typecheck doc docs is can watch e2e install`)

/** Verbs that are plain even inside a longer word, unlike the drop in dropdown. */
const FUSED = /(delete|destroy|purge|uninstall)(?!(d|s|ed|er|r|css)$)/

const PAPERWORK = wordSet('notes note status check preview plan list log logs dry dryrun docs info')

/** The words of `db:dropAll`, `delete_user` or `reset-db.sh`. */
export function wordsOf(name: string): string[] {
  const spaced = name.slice(0, 200).replace(/([a-z])([A-Z])/g, '$1 $2')
  return spaced.toLowerCase().match(/[a-z][a-z\d]*/g) ?? []
}

export function isCalm(name: string): boolean {
  return CALM.has(wordsOf(name)[0] ?? '')
}

/** What a name threatens to do, if anything. */
export function alarmIn(name: string): string | null {
  const words = wordsOf(name)
  if (/[._-](test|spec)\.\w+$/.test(name.slice(-20))) return null
  let calm = false
  for (const [at, word] of words.entries()) {
    if (word === 'and' || word === 'then') calm = false
    else if (CALM.has(word)) calm = true
    // In `build:deploy` and `test:db:reset`, the last word is still what happens.
    const decisive = /^(deploy|publish|clean)$/.test(word) && /^(build|docs?)$/.test(words[0] ?? '')
    if (word === 'release' && /^(android|ios|run|start)$/.test(words[at - 1] ?? '')) continue
    if (calm && !decisive && words[at - 1] !== 'db') continue
    const stem =
      FUSED.exec(word)?.[0] ??
      word.replace(/^(db|force|bulk|hard)|(all|db|data|cache|tables?|snapshots?)$/g, '')
    const effect = ALARMS.find(([, verbs]) => verbs.has(word) || verbs.has(stem))?.[0]
    if (effect && !PAPERWORK.has(words[at + 1] ?? '')) return effect
  }
  return null
}
