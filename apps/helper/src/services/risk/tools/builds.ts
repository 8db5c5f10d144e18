import {
  all,
  cleans,
  configures,
  destroy,
  dryRun,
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
import { byVerbs, ordinary, projectScript, targets } from '../rules/unknown'
import { joinArgs, textsOf, type Arg } from '../value'
import { runsInProject } from './python'
import { afterDashes } from './wrappers'

const installsTarget: Rule = (call) => {
  const texts = textsOf(call.operands)
  const folders = texts.flatMap((text) => /^(?:PREFIX|DESTDIR|prefix)=(.*)/s.exec(text)?.[1] ?? [])
  if (!texts.includes('install')) return
  if (folders.length === 0) systemInstall(call)
  call.changes(folders.map((folder) => call.word(folder)))
}

/** In `clean build`, what is deleted is made again at once. */
function withoutRebuild(tasks: Arg[]): Arg[] {
  return tasks.filter(({ text }, at) => text !== 'clean' || at === tasks.length - 1)
}

const runtimeManager = cases({
  'ls|list|current|which|where|version|versions|root|prefix|doctor|env|shims': inert,
  'tasks|plugin|plugins|settings|config ls|list|get': inert,
  'global|local|tasks $': inert,
  'ls-remote|latest|outdated': query,
  'install -l|--list': query,
  'exec|x': afterDashes(),
  'run|r': projectScript,
  'use|set -g|--global|-u|--home': configures,
  'global|default|trust|settings': configures,
  'install|i|uninstall|upgrade|update|plugin|plugins|self-update': systemInstall,
})

const simulator = cases({
  'list|listapps|get_app_container|getenv|appinfo': inert,
  'erase|delete|uninstall': destroy("Erases a simulator's data"),
})

export const builds: Family = {
  'make gmake ninja': cases(
    {
      '-n|--dry-run|--just-print|-q|--question': dryRun,
      '': all(targets, installsTarget),
    },
    '-C -f -I -o -W --directory --file',
  ),
  'just task mage earthly': cases(
    {
      '$ -l|--list|--list-all|--summary': inert,
      '-n|--dry-run|--dry|--show': dryRun,
      '': targets,
    },
    '-f -d --justfile',
  ),
  cmake: cases(
    {
      '--install': systemInstall,
      '-E': byVerbs,
      '': (call) => {
        ordinary(call)
        const named = call.options.values('--target', '-t')
        if (named.length > 0) all(targets, installsTarget)(call.with(named))
      },
    },
    '-S -B -G -D -t --target --build --config --preset',
  ),
  meson: cases({ install: systemInstall }),
  'gradle gradlew mvn mvnw sbt ant lein mill': cases(
    {
      '--stop': kills,
      '-m|--dry-run': dryRun,
      '': (call) => {
        const tasks = call.operands.map((task) => ({
          ...task,
          text: task.text.replace(/(?<=[a-z])Release/, ''),
        }))
        targets(call.with(withoutRebuild(tasks)))
      },
    },
    '-p -x -f -D -P -pl --tests --projects --project-dir',
  ),
  'bazel bazelisk buck2 pants': cases({
    run: projectScript,
    'build|test|query|cquery|info': ordinary,
  }),
  'mise asdf rtx pyenv rbenv goenv jenv tfenv rvm sdk ghcup proto': runtimeManager,
  direnv: cases({
    'status|version': inert,
    'exec *': runsInProject(),
    'allow|permit|grant': configures,
  }),
  'devbox devenv flox': cases({ run: runsInProject(), global: systemInstall, 'add|rm': installs }),
  goreleaser: cases({ '--snapshot': ordinary, 'check|build|init': ordinary, '': publishes }),
  xcodebuild: cases(
    {
      '$ -list|-showsdks|-showBuildSettings|-showdestinations|-version': inert,
      '': (call) => targets(call.with(withoutRebuild(call.operands))),
    },
    '-scheme -workspace -project -configuration -destination -sdk -target -derivedDataPath -archivePath',
  ),
  'xcode-select': cases({
    '-p|--print-path !-s|--switch|-r|--reset|--install': inert,
    '': configures,
  }),
  xcrun: (given) => {
    const call = given.valued('--sdk -sdk --toolchain -f --find', true)
    call.runs(call.operands)
  },
  simctl: simulator,
  'altool notarytool': cases({ '--upload-app|--upload-package': publishes }),
  swift: cases({ run: projectScript, 'package describe|show-dependencies|dump-package': write() }),
  pod: cases({ deintegrate: cleans, 'install|update': installs }),
  fastlane: (call) => {
    const ships =
      /^(beta|deliver|pilot|supply|testflight|appstore|playstore|production|distribute)$/
    return textsOf(call.operands).some((lane) => ships.test(lane)) ? publishes(call) : targets(call)
  },
  'flutter dart fvm': cases({
    'pub global': systemInstall,
    'upgrade|downgrade|channel': systemInstall,
    'pub add|remove|get|upgrade|downgrade': installs,
    'build|test|run|analyze|format': ordinary,
  }),
  adb: cases(
    {
      'devices|version|get-state|get-serialno': inert,
      'logcat -c|--clear': destroy("Erases a device's log"),
      'shell|exec-out': all(write(), (call) =>
        call.runsScript(joinArgs(call.args), call.scope.fork('/', 'container')),
      ),
      'root|remount|sideload|disable-verity': destroy("Changes a device's system"),
      'push|install|reverse|forward': write(),
    },
    '-s -t -H -P',
  ),
  fastboot: cases({ devices: inert, '': destroy("Changes a device's system") }),
  am: cases({ 'force-stop': kills }),
  sdkmanager: cases({ '--list|--list_installed': query, '': systemInstall }),
  watchman: cases({ 'watch-list|version': inert, 'shutdown-server': kills }),
}
