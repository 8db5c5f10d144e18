import { nameOf } from '../findings'
import { wordSet, type Arg } from '../value'
import type { Scope } from './scope'

/** Programs run these as commands. */
const COMMANDS = wordSet(`PAGER GIT_PAGER MANPAGER GH_PAGER AWS_PAGER PSQL_PAGER SYSTEMD_PAGER
  BAT_PAGER EDITOR VISUAL GIT_EDITOR GIT_SEQUENCE_EDITOR KUBE_EDITOR GIT_SSH GIT_SSH_COMMAND
  GIT_EXTERNAL_DIFF GIT_ASKPASS SSH_ASKPASS SUDO_ASKPASS GIT_PROXY_COMMAND PROMPT_COMMAND
  LESSOPEN LESSCLOSE RSYNC_RSH KUBECTL_EXTERNAL_DIFF FZF_DEFAULT_COMMAND`)

const INJECTS = wordSet(`LD_PRELOAD LD_AUDIT DYLD_INSERT_LIBRARIES BASH_ENV ZDOTDIR GIT_EXEC_PATH
  GIT_CONFIG_PARAMETERS GIT_CONFIG_KEY_0`)

const REDIRECTS = wordSet(`PATH LD_LIBRARY_PATH DYLD_LIBRARY_PATH NODE_OPTIONS PERL5OPT RUBYOPT
  PYTHONSTARTUP GIT_CONFIG GIT_CONFIG_GLOBAL GIT_CONFIG_SYSTEM RIPGREP_CONFIG_PATH TAR_OPTIONS
  XDG_CONFIG_HOME HOME CDPATH SHELLOPTS PS4 MANOPT LESS GIT_TRACE GIT_TRACE2`)

const NUMBER_OR_FILE = /^[\d\u2026]*$|^(\w[\w-]*)?[./][\w./-]*$|^(true|false)$/

/** Through a loop or a function, a second value can reach a use that was rated with the first. */
function checkReassignment(name: string, value: Arg, scope: Scope): void {
  const { assignments } = scope.review.traces
  const earlier = assignments.get(name)
  assignments.set(name, value)
  if (!earlier || earlier.text === value.text || earlier.site.pos === value.site.pos) return
  if (![earlier, value].every(({ text }) => NUMBER_OR_FILE.test(text))) {
    scope.report({ tier: 'write', text: `Gives ${nameOf(name)} more than one value` }, value.site)
  }
}

/** Sets a variable, and rates what that does to the programs that inherit it. */
export function assign(name: string, value: Arg, scope: Scope): void {
  scope.set(name, value)
  checkReassignment(name, value, scope)
  if (COMMANDS.has(name)) {
    scope.review.runScript({ ...value, text: value.text.replace(/^\|+/, '') }, scope.fork(), null)
  } else if (INJECTS.has(name)) {
    scope.report({ tier: 'destructive', text: `Loads unseen code through ${name}` }, value.site)
  } else if (REDIRECTS.has(name)) {
    const text = `Sets ${nameOf(name)}, which decides what runs`
    scope.report({ tier: 'write', text }, value.site)
  }
  checkSubscript(value, scope)
}

/** The shell runs a substitution in `a[$(…)]` wherever it takes that text as a number or name. */
export function checkSubscript({ text, site }: Arg, scope: Scope): void {
  if (/\w\[[^\]\n]{0,40}(\$\(|`)/.test(text)) {
    scope.report({ tier: 'destructive', text: 'Hides a command in an array index' }, site)
  }
}
