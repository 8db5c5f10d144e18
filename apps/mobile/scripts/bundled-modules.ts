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

/** Splits a bundle into its modules, which rspack.config.mjs keys by their paths. */
export function readModules(bundle: string): BundledModule[] {
  const modules: BundledModule[] = []
  const program = parseSync(bundle, { configFile: false, sourceType: 'script' })
  if (program) {
    traverse(program, {
      ObjectProperty(factory) {
        const { key, value } = factory.node
        if (key.type === 'StringLiteral' && value.type === 'FunctionExpression') {
          modules.push(readModule(key.value, factory))
        }
        factory.skip()
      },
    })
  }
  if (!modules.some(({ path }) => path === 'apps/mobile/index.js')) {
    throw new Error('The bundle does not name its modules by their paths.')
  }
  return modules
}
