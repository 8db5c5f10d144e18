import { rateCode } from '../languages/code'
import {
  all,
  cleans,
  configures,
  deploys,
  dryRun,
  each,
  inert,
  installs,
  kills,
  publishes,
  query,
  systemInstall,
  write,
  type Family,
} from '../rules/basic'
import type { Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { ordinary, projectScript, targets, unlessAsking } from '../rules/unknown'
import { isCalm } from '../rules/verbs'
import { joinArgs, withText, wordSet } from '../value'
import { interpreter } from './interpreters'
import { runsFile } from './shells'

const PROGRAM_OF = new Map([
  ['firebase-tools', 'firebase'],
  ['aws-cdk', 'cdk'],
  ['@angular/cli', 'ng'],
  ['@playwright/test', 'playwright'],
  ['typescript', 'tsc'],
  ['cap', 'capacitor'],
  ['@changesets/cli', 'changeset'],
])

/** npx and its like, which run a package's program. */
export const packageRunner: Rule = (given) => {
  const call = given.valued(
    '-p --package -c --call -w --workspace --prefix --filter --from --with --python --spec --scope',
    true,
  )
  const [spec, ...args] = call.operands
  const lines = call.options.values('-c', '--call')
  if (lines.length > 0) {
    call.writes()
    return call.runsScript(joinArgs([...lines, ...call.operands]))
  }
  if (!spec) return call.open ? call.runs([]) : call.writes()
  const name = spec.text.replace(/(?<=.)(@|==)[^/@=]*$/, '')
  const program = PROGRAM_OF.get(name) ?? name.replace(/[/-]cli$/, '').replace(/^@([^/]*\/)?/, '')
  call.writes(`Runs ${program}`)
  if (/\s/.test(program)) call.runsScript(joinArgs(call.operands))
  else
    call.runs([withText(spec, program), ...args.filter(({ text }, at) => at > 0 || text !== '--')])
}

/** Script names that are also the names of system tools. */
const USUAL_SCRIPTS = wordSet('dev start fmt format type watch env sync size script')

/** `yarn x` runs the script x, or else the program x. */
const scriptOrProgram: Rule = (call) => {
  const [name] = call.operands
  if (
    !name ||
    isCalm(name.text) ||
    USUAL_SCRIPTS.has(name.text) ||
    !call.scope.review.knows(name.text)
  ) {
    return projectScript(call)
  }
  packageRunner(call.with(call.args.slice(call.args.indexOf(name))))
}

const CHANGES =
  'install|i|in|install-test|add|ci|uninstall|un|remove|rm|r|update|up|upgrade|dedupe|rebuild|prune'
const VALUED =
  '--prefix --workspace -C --dir --filter -F --cwd --registry --loglevel --tag --otp --location'

const install: Rule = (call) => {
  const everywhere =
    call.options.has('-g', '--global') || call.options.values('--location')[0]?.text === 'global'
  return everywhere ? systemInstall(call) : installs(call)
}

const manager = (otherwise: Rule, valued: string): Rule => {
  const rule: Rule = cases(
    {
      'exec|x|dlx': packageRunner,
      'run|run-script $': inert,
      'run|run-script': otherwise,
      'workspace *': (call) => rule(call),
      'workspaces list|info': inert,
      'workspaces foreach|run': (call) => rule(call),
      'ls|list|ll|la|why|explain|root|prefix|bin|help|get|query|licenses': inert,
      'pkg|config|c|pm|global get|list|ls|bin|dir': inert,
      'cache|store dir|path|ls|list|status': inert,
      'version $ !--patch|--minor|--major|--new-version': inert,
      'view|info|show|outdated|search|whoami|ping|doctor|fund': query,
      'dist-tag|owner|access|token|team ls|list': query,
      'publish|unpublish --dry-run': dryRun,
      'publish|unpublish|deprecate|dist-tag|owner|access|token|team': publishes,
      'npm publish|tag': publishes,
      'config|c set|delete|rm|edit|unset': (call) =>
        call.options.values('--location')[0]?.text === 'project' ? call.writes() : configures(call),
      'set version': installs,
      'set|login|logout|adduser': configures,
      'cache|store clean|clear|rm|prune': cleans,
      'global|self-update': systemInstall,
      'link|unlink $': systemInstall,
      [`${CHANGES}|link|unlink|env`]: install,
      'test|t|create|init|audit|pack|pkg|version': ordinary,
      $: installs,
      '': otherwise,
    },
    valued,
  )
  return rule
}

const yarnLike = manager(scriptOrProgram, VALUED)
const bunCode = interpreter('-e --eval -p --print')

/** A formatter or linter: it reads under one of these flags, unless it is also told to mend. */
export const checker = (checks: string): Rule =>
  cases({
    '-w|--write|--fix|-i|--in-place|-o|--output-file': ordinary,
    [checks]: inert,
    '': ordinary,
  })

export const javascript: Family = {
  npm: manager(projectScript, `${VALUED} -w`),
  'pnpm yarn': yarnLike,
  bun: (call) =>
    /^(-e|-p|--eval|--print)$/.test(call.args[0]?.text ?? '') ? bunCode(call) : yarnLike(call),
  'npx pnpx bunx': packageRunner,
  deno: cases({
    eval: (call) => (call.operands[0] ? rateCode(call, call.operands[0]) : call.runs([])),
    run: all(write(), (call) => runsFile(call, call.valued('-c --config', true).operands)),
    task: projectScript,
    'info $': inert,
    upgrade: systemInstall,
    'fmt --check': inert,
    'add|remove|install|uninstall': install,
  }),
  corepack: cases({
    'enable|disable': systemInstall,
    'prepare|install --activate|-g|--global': systemInstall,
    'pnpm|yarn': yarnLike,
  }),
  'nvm fnm volta n nodenv': cases({
    'ls|list|current|which|version|versions|env': inert,
    'ls-remote|list-remote': query,
    use: write(),
    'exec *': (call) => call.runs(call.args),
    pin: installs,
    '': unlessAsking(systemInstall),
  }),
  lerna: cases(
    { exec: packageRunner, run: projectScript, 'ls|list|changed': inert, version: publishes },
    '--scope',
  ),
  'turbo nx moon rush': (call) => {
    const named = call.valued('-t --target --targets').options.values('-t', '--target', '--targets')
    const own = call.valued('--filter -F -p --projects')
    if (/^(g|generate|gen)$/.test(own.operands[0]?.text ?? '')) ordinary(call)
    else targets(own.with([...call.args, ...named]))
  },
  'run-s run-p npm-run-all gulp grunt': targets,
  tsc: cases({ '--showConfig|--listFilesOnly': inert, '': ordinary }),
  playwright: cases({
    'install --with-deps': systemInstall,
    'install-deps|uninstall': systemInstall,
    '': ordinary,
  }),
  prettier: checker('-c|--check|-l|--list-different'),
  'kill-port fkill killport': kills,
  'semantic-release release-it np gh-pages': cases({ '--dry-run': dryRun, '': publishes }),
  eas: cases({ 'update|submit|deploy': deploys, 'build --auto-submit': deploys }),
  ...each(
    `jest vitest mocha ava tap jasmine karma cypress detox eslint oxlint stylelint biome knip
      madge depcheck vue-tsc svelte-check tsup esbuild rollup webpack rspack parcel babel swc
      postcss sass tailwindcss typedoc markdownlint markdownlint-cli2 cspell commitlint
      lint-staged ncu serve http-server lighthouse graphql-codegen openapi-typescript`,
    ordinary,
  ),
}
