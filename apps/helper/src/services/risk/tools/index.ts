import { anyOf } from '../patterns'
import type { Rule } from '../rules/call'
import { wordSet } from '../value'
import { archives } from './archives'
import { builds } from './builds'
import { builtins } from './builtins'
import { clouds } from './clouds'
import { containers } from './containers'
import { databases } from './databases'
import { files } from './files'
import { forges } from './forges'
import { guards } from './guards'
import { http } from './http'
import { interpreters } from './interpreters'
import { javascript } from './javascript'
import { languages } from './languages'
import { network } from './network'
import { packages } from './packages'
import { python } from './python'
import { search } from './search'
import { secrets } from './secrets'
import { services } from './services'
import { system } from './system'
import { text } from './text'
import { versionControl } from './version-control'
import { wrappers } from './wrappers'

export const FAMILIES = [
  archives,
  builds,
  builtins,
  clouds,
  containers,
  databases,
  files,
  forges,
  versionControl,
  guards,
  http,
  interpreters,
  javascript,
  languages,
  network,
  packages,
  python,
  search,
  secrets,
  services,
  system,
  text,
  wrappers,
]

const VERSIONED = anyOf(
  /^(python|pypy|pip|ruby|php|perl|lua|node|gcc|g\+\+|clang|bash|zsh)(?=-?[\d.]+$)/,
  /^(mkfs|fsck|newfs)(?=[._])/,
)

let tools: Map<string, Rule> | undefined

/** The rule for a program, also under a name such as python3.12 or gcc-14. */
export function findTool(name: string): Rule | undefined {
  tools ??= new Map(
    FAMILIES.flatMap((family) => Object.entries(family)).flatMap(([names, rule]) =>
      [...wordSet(names)].map((known) => [known, rule] as const),
    ),
  )
  return tools.get(name) ?? tools.get(VERSIONED.exec(name)?.[0] ?? '')
}
