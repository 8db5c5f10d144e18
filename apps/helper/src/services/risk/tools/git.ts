import {
  all,
  configures,
  destroy,
  hook,
  inert,
  output,
  query,
  showsSecret,
  uploads,
  wrapper,
  write,
  lineWrapper,
} from '../rules/basic'
import type { Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { SOME_NAME, withText } from '../value'
import { appliesPatch } from './archives'
import { gitConfig, rateSetting } from './git-config'
import { checkout, discards, movesBranch, push, switches } from './git-refs'

export const rewrites = destroy('Rewrites history')
const prunes = destroy("Deletes git's means of recovery")
export const changesRepo = write('Changes the repository')
const fetches = write('Fetches from a remote')

const listsFiles: Rule = (call) => call.prints({ text: `./${SOME_NAME}` })

const shows: Rule = (call) => {
  output('--output')(call)
  if (call.options.surely('--name-only')) listsFiles(call)
  if (call.options.surely('--stat', '--name-only', '--name-status', '--oneline')) return
  call.reads(
    call.operands
      .map((arg) => withText(arg, arg.text.replace(/^[^:]*:(?![!^(])/, '')))
      .filter(({ text }) => text[0] !== ':'),
  )
  call.carries('files')
}

const LISTING = '--contains --no-contains --merged --no-merged --points-at --sort --format'
const LISTS = '-l|--list|--contains|--no-contains|--merged|--no-merged|--points-at'

const subcommands = cases({
  'ls-files': listsFiles,
  [`status|ls-tree|rev-list|describe|shortlog|name-rev|merge-base|for-each-ref|show-ref|
    show-branch|count-objects|check-ignore|check-attr|check-ref-format|check-mailmap|cherry|var|
    verify-commit|verify-tag|verify-pack|version|help|patch-id|stripspace|merge-tree|column`]:
    inert,
  'diff|show|cat-file|blame|annotate|range-diff|diff-tree|diff-files|diff-index': shows,
  'log|whatchanged': cases({ '-p|--patch': shows, '': output('--output') }, '-S -G --grep'),
  grep: all(hook('-O', '--open-files-in-pager'), (call) => call.reads(call.operands.slice(1))),
  'rev-parse': (call) => {
    const { projectRoot } = call.scope.review.place
    if (call.options.has('--show-toplevel')) call.prints({ text: projectRoot })
    if (call.options.has('--git-dir', '--git-common-dir', '--git-path', '--absolute-git-dir')) {
      call.prints({ text: `${projectRoot}/.git` })
    }
  },
  fsck: cases({ '--lost-found': changesRepo, '': inert }),
  'hash-object': cases({ '-w': changesRepo, '': inert }),
  config: gitConfig,
  'add|stage': cases({ '-n|--dry-run': inert, '': write('Stages changes') }),
  commit: cases({ '--dry-run': inert, '': write('Makes a commit') }, '-m -F --message --file'),
  push,
  checkout,
  switch: cases(
    { '-f|--force|--discard-changes': discards, '-C|--force-create': movesBranch, '': switches },
    '-c',
  ),
  restore: cases({ '-S|--staged !-W|--worktree': write('Unstages changes'), '': discards }, '-s'),
  reset: cases({
    '--hard|--merge': discards,
    '': write('Moves the branch or unstages, keeping the files'),
  }),
  clean: cases({ '-n|--dry-run': inert, '': destroy('Deletes untracked files') }, '-e --exclude'),
  rm: cases({
    '-n|--dry-run': inert,
    '--cached': write('Stops tracking files'),
    '': (call) => call.destroys(`Deletes ${call.list(call.operands)}`),
  }),
  mv: cases({ '-n|--dry-run': inert, '': (call) => call.runs([call.word('mv'), ...call.args]) }),
  branch: cases(
    {
      '-d|-D|--delete': destroy('Deletes a branch'),
      '-f|--force|-C': movesBranch,
      '* * -M': movesBranch,
      '-m|-M|-c|-u|--move|--copy|--set-upstream-to|--unset-upstream|--edit-description':
        changesRepo,
      [LISTS]: inert,
      $: inert,
      '': write('Creates a branch'),
    },
    LISTING,
  ),
  tag: cases(
    {
      '-d|--delete': destroy('Deletes a tag'),
      '-f|--force': destroy('Overwrites a tag'),
      [`${LISTS}|-n|-v|--verify`]: inert,
      $: inert,
      '': write('Creates a tag'),
    },
    `${LISTING} -m -F`,
  ),
  stash: cases(
    {
      'list|show': output('--output'),
      'drop|clear': destroy('Deletes stashed changes'),
      '': write('Stashes or brings back changes'),
    },
    '-m --message',
  ),
  remote: cases({
    'remove|rm': destroy('Removes a remote'),

    'show * !-n': query,
    'show|get-url': inert,
    $: inert,
    '': changesRepo,
  }),
  worktree: cases({
    list: inert,
    remove: destroy('Deletes a worktree'),
    '': changesRepo,
  }),
  submodule: cases({
    'status|summary': inert,
    foreach: lineWrapper(),
    deinit: destroy("Deletes a submodule's files"),
    'update -f|--force': discards,
    $: inert,
    '': changesRepo,
  }),
  reflog: cases({ 'expire|delete|drop': prunes, '': output('--output') }),
  notes: cases({
    'list|show': inert,
    'remove|prune': destroy('Deletes notes'),
    $: inert,
    '': changesRepo,
  }),
  bisect: cases({ 'log|view|visualize': inert, run: all(changesRepo, wrapper()), '': changesRepo }),
  rebase: cases({
    '--skip': destroy('Drops a commit'),
    '': all(write('Rebases commits'), hook('-x', '--exec')),
  }),
  apply: cases({
    '--check|--stat|--numstat|--summary !--apply': inert,
    '-R|--reverse !--cached': (call) =>
      call.output.origin === 'files' ? discards(call) : appliesPatch(call),
    '': appliesPatch,
  }),
  'symbolic-ref': cases({ '-d|--delete': movesBranch, '* $': inert, '': changesRepo }),
  'sparse-checkout': cases({ list: inert, '': changesRepo }),
  pull: all(write('Pulls commits'), hook('--upload-pack')),
  'fetch|clone': all(fetches, hook('--upload-pack')),
  'ls-remote': all(query, hook('--upload-pack')),
  'difftool|mergetool': all(changesRepo, hook('-x', '--extcmd')),
  'format-patch --stdout': shows,
  'rerere status|diff|remaining': inert,
  'archive|format-patch': all(
    write('Exports from the repository'),
    output('-o', '--output'),
    (call) => call.carries('files'),
  ),
  bundle: cases({
    'verify|list-heads': inert,
    '': all(changesRepo, (call) => call.carries('files')),
  }),
  'filter-branch|filter-repo': rewrites,
  'update-ref': destroy('Overwrites or deletes a ref'),
  gc: cases({ '--prune|--aggressive': prunes, '': changesRepo }),
  prune: cases({ '-n|--dry-run': inert, '': prunes }),
  'read-tree|checkout-index': cases({ '-u|--reset|-f|--force': discards, '': changesRepo }),
  lfs: cases({
    'ls-files|status|env|version': inert,
    'track $': inert,
    'migrate import|export': rewrites,
    'install|uninstall': destroy('Changes git hooks'),
  }),
  maintenance: cases({ 'start|register|stop|unregister': configures, '': changesRepo }),
  'credential reject|erase|approve': configures,
  credential: showsSecret,
  'send-email': uploads,
  'merge|revert|cherry-pick|am|init|update-index|repack|pack-refs|rerere|subtree': changesRepo,
  $: inert,
})

export const git: Rule = (given) => {
  const parsed = given.valued(
    '-C -c --git-dir --work-tree --namespace --config-env --attr-source',
    true,
  )
  const call = parsed.within(parsed.options.values('-C', '--work-tree'))
  for (const setting of call.options.values('-c')) {
    const [name = '', ...value] = setting.text.split('=')
    rateSetting(call, name, withText(setting, value.join('=')))
  }
  if (call.options.values('--exec-path', '--config-env').length > 0) {
    call.destroys("Has git run code that isn't shown")
  }
  if (call.operands.length === 2 && call.operands[1]?.text === '-h') return
  subcommands(call.with(call.operands).valued(''))
}
