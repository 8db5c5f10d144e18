import { rateCode } from '../languages/code'
import {
  cleans,
  configures,
  deploys,
  destroy,
  dropsData,
  dryRun,
  each,
  inert,
  installs,
  publishes,
  query,
  systemInstall,
  write,
  type Family,
} from '../rules/basic'
import type { Rule } from '../rules/call'
import { cases } from '../rules/cases'
import {
  byVerbs,
  ordinary,
  projectScript,
  targets,
  warnOfName,
  unlessAsking,
} from '../rules/unknown'
import { checker } from './javascript'
import { runsInProject } from './python'
import { runsFile } from './shells'

/** `go run` and its like: the program's name and its arguments say what it does. */
const runsProgram: Rule = (call) => {
  const own = call.valued(
    '--bin -p --package --example --project --features -tags -c --configuration --profile',
  )
  for (const { text } of own.options.values('--bin', '--project')) warnOfName(call, text)
  const args = own.args.filter(({ text }) => text !== '--')
  if (own.operands.length > 0) projectScript(own.with(args))
  else if (call.open) ordinary(call)
  else byVerbs(own.with(args))
}

const inlineCode =
  (...flags: string[]): Rule =>
  (given) => {
    const call = given.valued(`${flags.join(' ')} -e`)
    const code = call.options.values(...flags)[0] ?? call.operands[0] ?? call.input
    call.writes()
    if (!code) call.runs([])
    else if (/^[\w./-]+\.(rb|php|exs)$/.test(code.text)) runsFile(call, [code])
    else rateCode(call, code)
  }

const RESETS_DATA = 'db:schema:load|db:structure:load|db:setup|db:seed:replant|db:fixtures:load'

export const languages: Family = {
  go: cases(
    {
      'env -w|-u': configures,
      'list -u': query,
      'version|env|list|doc|help': inert,
      'mod graph|why|verify': inert,
      install: systemInstall,
      'clean -testcache !-cache|-modcache': write(),
      clean: cleans,
      run: runsProgram,
      'build|test|vet|fmt|generate|get|mod|work|tool|fix': ordinary,
    },
    '-C',
  ),
  'gofmt goimports gofumpt shfmt clang-format': cases({ '-w|--write|-i': ordinary, '': inert }),
  cargo: cases(
    {
      'tree|metadata|version|locate-project|pkgid|verify-project|help': inert,
      '$ --list': inert,
      'install --list': inert,
      fmt: (call) => checker('--check')(call.with(call.args.filter(({ text }) => text !== '--'))),
      'install|uninstall|binstall|install-update': systemInstall,
      'login|logout': configures,
      'publish|release -n|--dry-run': dryRun,
      'publish|yank|owner': publishes,
      'add|remove|rm|update': installs,
      'run|r': runsProgram,
      'build|b|test|t|check|c|clippy|bench|doc|nextest|fix': ordinary,
      sqlx: (call) => call.runs([call.word('sqlx'), ...call.args]),
    },
    '--manifest-path -C -Z --config',
  ),
  rustup: cases({
    'show|which': inert,
    '* list': inert,
    'run *': runsInProject(),
    'check|doc|override': write(),
    '': unlessAsking(systemInstall),
  }),
  rustc: cases({ '$ --print|--explain|-V|--version': inert, '': ordinary }, '--print --explain'),
  'rustfmt stylua dprint taplo': checker('--check'),
  'shellcheck hadolint yamllint actionlint': inert,
  gem: cases({
    'list|info|search -r|--remote': query,
    'list|env|environment|which|contents|info|dependency|specification': inert,
    'install|i|uninstall|update|cleanup|pristine': systemInstall,
    'push|yank|owner': publishes,
  }),
  'bundle bundler': cases({
    exec: runsInProject(),
    'list|show|info|check|platform|version': inert,
    'config --global': configures,
    'config set !--local': configures,
    'install|add|remove|update': installs,
    $: installs,
  }),
  'rails rake': cases({
    'runner|r': inlineCode(),
    'console|c': inlineCode(),
    'destroy|d': destroy('Deletes generated files'),
    [RESETS_DATA]: dropsData,
    'generate|g|new|test|routes': ordinary,
    '': targets,
  }),
  composer: cases({
    'show|info|why|depends|licenses|validate !-o|--outdated|-l|--latest': inert,
    'global|self-update|selfupdate': systemInstall,
    'config -g|--global': configures,
    'install|require|remove|update': installs,
    exec: runsInProject(),
  }),
  'artisan console': cases({
    tinker: inlineCode('--execute'),
    'doctrine:fixtures:load|key:generate --force|-n|--no-interaction': dropsData,
    'doctrine:schema:update --force': dropsData,
    down: deploys,
  }),
  mix: cases({
    'run|eval': inlineCode('-e'),
    'format --check-formatted': inert,
    'archive.install|escript.install|local.hex|local.rebar': systemInstall,
    'release|test': ordinary,
  }),
  dotnet: cases({
    '$ --info|--list-sdks|--list-runtimes': inert,
    'tool|sln|workload list': inert,
    'tool install|uninstall|update -g|--global': systemInstall,
    'workload|dev-certs': systemInstall,
    'nuget locals -c|--clear': cleans,
    'ef database update 0': dropsData,
    run: runsProgram,
    'restore|publish|add|remove|build|test|new|pack|format': ordinary,
  }),
  java: (call) => byVerbs(call.valued('-cp -classpath --class-path')),
  'javap jps': inert,
  'zig dune stack cabal opam nimble luarocks cpan cpanm': cases({
    'version|env|list': inert,
    'install|upgrade|remove|uninstall': systemInstall,
  }),
  ...each(
    `gcc g++ cc c++ clang clang++ ld as javac kotlinc scalac swiftc ghc nvcc protoc golangci-lint
      staticcheck govulncheck gotestsum mockgen rspec rubocop standardrb cucumber brakeman
      phpunit pest phpstan psalm php-cs-fixer phpcs phpcbf pint ktlint clang-tidy cppcheck ctest
      bats semgrep pandoc ffmpeg magick convert dot pdflatex`,
    ordinary,
  ),
}
