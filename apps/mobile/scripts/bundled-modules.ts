import { posix } from 'node:path'
import { parseSync, traverse, type NodePath } from '@babel/core'

export type BundledModule = {
  /** From the root of the repository. */
  path: string
  /** Globals as `URL`, their members as `URL.canParse`, and method calls as `.toSorted()`. */
  uses: Set<string>
  /** Those among them that the module looks for with `typeof`. */
  probes: Set<string>
}

const GLOBAL_OBJECTS = new Set(['global', 'globalThis', 'self', 'window'])

// A cut in the wrong place leaves text that doesn't parse, so nothing goes unread.
const MODULE_TABLE = /^var __webpack_modules__ = \(\{$(.*)^\}\);\n\/\/ The module cache$/ms
const ENTRY_START = /^(?="\.[^"\n]*": \(function )/m
const PLAIN_SCRIPT = {
  configFile: false,
  browserslistConfigFile: false,
  sourceType: 'script',
} as const

function memberName({ node }: NodePath): string | null {
  const isMember = node.type === 'MemberExpression' || node.type === 'OptionalMemberExpression'
  return isMember && !node.computed && node.property.type === 'Identifier'
    ? node.property.name
    : null
}

/** Follows `globalThis.URL.canParse` outwards, and notes `URL` and `URL.canParse`. */
function noteGlobal(module: BundledModule, name: string, { key, parentPath }: NodePath) {
  module.uses.add(name)
  if (!parentPath) return
  const member = key === 'object' && memberName(parentPath)
  if (member)
    noteGlobal(module, GLOBAL_OBJECTS.has(name) ? member : `${name}.${member}`, parentPath)
  else if (parentPath.isUnaryExpression({ operator: 'typeof' })) module.probes.add(name)
}

function readModule(id: string, factory: NodePath): BundledModule {
  const path = posix.join('apps/mobile', id)
  const module: BundledModule = { path, uses: new Set(), probes: new Set() }
  factory.traverse({
    ReferencedIdentifier(identifier) {
      const { name } = identifier.node
      if (!identifier.scope.getBinding(name)) noteGlobal(module, name, identifier)
    },
    Expression(expression) {
      const method = expression.key === 'callee' && memberName(expression)
      if (method) module.uses.add(`.${method}()`)
    },
  })
  return module
}

/** Most entries are in both platforms' bundles, and are read once. */
const readEntries = new Map<string, BundledModule[]>()

function readEntry(entry: string): BundledModule[] {
  const known = readEntries.get(entry)
  if (known) return known

  const modules: BundledModule[] = []
  const program = parseSync(`({${entry}\n})`, PLAIN_SCRIPT)
  if (program) {
    traverse(program, {
      ObjectProperty(factory) {
        const { key } = factory.node
        if (key.type === 'StringLiteral') modules.push(readModule(key.value, factory))
        factory.skip()
      },
    })
  }
  readEntries.set(entry, modules)
  return modules
}

/** Splits a bundle into its modules, which rspack.config.mjs keys by their paths. */
export function readModules(bundle: string): BundledModule[] {
  const table = MODULE_TABLE.exec(bundle)?.[1] ?? ''
  const modules = table.split(ENTRY_START).flatMap(readEntry)
  if (!modules.some(({ path }) => path === 'apps/mobile/index.js')) {
    throw new Error('The bundle does not name its modules by their paths.')
  }
  return modules
}
