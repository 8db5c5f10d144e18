import { anyOf } from '../patterns'
import { deploys, destroy, dryRun, hook, write } from '../rules/basic'
import { cases } from '../rules/cases'
import { wordSet } from '../value'

export const discards = destroy('Discards uncommitted changes')
export const movesBranch = destroy('Overwrites a branch')
export const switches = write('Switches branches')

// `git checkout name` switches to a branch but overwrites a file, and only the name says which.
const PATH_NAMES = wordSet('src lib app apps packages tests Makefile Dockerfile Gemfile LICENSE')
const LOOKS_LIKE_PATH = anyOf(
  /^\.|^:|^\/|[*?]|\/$|\.(?!(x|v\d+|rc\d*)$)[a-z]\w{0,9}$/i,
  /^(src|lib|apps?|packages|tests|public|config|scripts|internal|cmd|components)\//i,
)

export const checkout = cases(
  {
    '-f|--force|-p|--patch|--ours|--theirs|--pathspec-from-file': discards,
    '* --': discards,
    '-B': movesBranch,
    '-b|--orphan|-t|--track|--detach': switches,
    '* *': discards,
    '': (call) => {
      const target = call.operands[0]?.text ?? ''
      const isPath = LOOKS_LIKE_PATH.test(target) || PATH_NAMES.has(target)
      return isPath ? discards(call) : switches(call)
    },
  },
  '-b -B --orphan',
)

export const push = cases(
  {
    '-n|--dry-run': dryRun,
    '-f|--force|--force-with-lease|--force-if-includes|--mirror': destroy(
      'Overwrites history on the remote',
    ),
    '-d|--delete|--prune': destroy('Deletes branches or tags on the remote'),
    '': (call) => {
      call.writes('Pushes commits')
      if (/^(heroku|dokku|prod(uction)?|deploy)$/.test(call.operands[0]?.text ?? '')) deploys(call)
      hook('--receive-pack', '--exec')(call)
      for (const { text } of call.operands) {
        if (text.startsWith('+')) call.destroys('Overwrites history on the remote')
        if (text.startsWith(':')) call.destroys('Deletes branches or tags on the remote')
        if (/:\/\/|^\w+@[\w.-]+:/.test(text))
          call.destroys('Sends the repository to an address that is no saved remote')
      }
    },
  },
  '-o --push-option --repo',
)
