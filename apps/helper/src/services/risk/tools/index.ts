import type { Rule } from '../rules/call'
import { wordSet } from '../value'
import { builtins } from './builtins'
import { files } from './files'
import { wrappers } from './wrappers'

export const FAMILIES = [builtins, files, wrappers]

const VERSIONED = /^(python|pypy|pip|ruby|php|perl|lua|node|gcc|g\+\+|clang|bash|zsh)-?[\d.]+$/

let tools: Map<string, Rule> | undefined

/** The rule for a program, also under a name such as python3.12 or gcc-14. */
export function findTool(name: string): Rule | undefined {
  tools ??= new Map(
    FAMILIES.flatMap((family) => Object.entries(family)).flatMap(([names, rule]) =>
      [...wordSet(names)].map((known) => [known, rule] as const),
    ),
  )
  return tools.get(name) ?? tools.get(VERSIONED.exec(name)?.[1] ?? '')
}
