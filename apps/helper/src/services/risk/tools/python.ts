import { rateCode } from '../languages/code'
import { zoneOf } from '../paths/zones'
import {
  cleans,
  configures,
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
import { ordinary, targets, warnOfName, unlessAsking } from '../rules/unknown'
import { sqlClient } from './databases'
import { checker, packageRunner } from './javascript'

/** Runs a command inside the project's environment. */
export const runsInProject =
  (flags = ''): Rule =>
  (call) => {
    const { operands } = call.valued(flags, true)
    call.writes(operands[0] && `Runs ${operands[0].text}`)
    call.runs(operands)
  }

const pipInstall: Rule = (call) => {
  const { place } = call.scope.review
  const folders = call
    .valued('-t --target --prefix --root')
    .options.values('-t', '--target', '--prefix', '--root')
  const elsewhere = folders.some((folder) => zoneOf(call.pathOf(folder), place) !== 'work')
  const everywhere = call.options.has('--user', '--system', '--break-system-packages')
  return elsewhere || everywhere ? systemInstall(call) : installs(call)
}

const pip = cases({
  'list -o|--outdated|-u|--uptodate': query,
  'list|show|freeze|check|inspect|debug|help|tree|hash': inert,
  'cache|config dir|info|list|get|debug': inert,
  'config set|unset|edit': configures,
  'cache purge|remove': cleans,
  'install|uninstall|sync': pipInstall,
})

const UV_VALUED = '--with -p --python --project --directory --package --extra --group --env-file'

const django = cases(
  {
    'flush|reset_db|reset_schema|clearsessions|remove_stale_contenttypes': dropsData,
    'migrate * zero': dropsData,
    'collectstatic -c|--clear': cleans,
    'shell|shell_plus': (call) => {
      call.writes()
      if (call.open) call.runs([])
      const code = call.options.values('-c', '--command')[0] ?? call.input
      if (code) rateCode(call, code)
    },
    dbshell: sqlClient('-c', ''),
    'test|makemigrations|startapp|sqlflush': ordinary,
  },
  '-c --command --settings',
)

export const python: Family = {
  pip,
  uv: cases(
    {
      pip,
      run: runsInProject(UV_VALUED),
      'tool run': packageRunner,
      'tool|python|cache list|dir|find': inert,
      'tool|python|self install|uninstall|upgrade|update|update-shell': systemInstall,
      'add|remove|sync|lock': installs,
      'tree --frozen': inert,
      'version|help $ !--bump': inert,
    },
    UV_VALUED,
  ),
  uvx: packageRunner,
  pipx: cases({ run: packageRunner, 'list|environment': inert, '': unlessAsking(systemInstall) }),
  'poetry pipenv pdm hatch rye pixi': cases(
    {
      run: runsInProject('-e'),
      'show|list -o|--outdated|--latest': query,
      'show|graph|list|info|about': inert,
      'env info|list|show': inert,
      'check $': (call) => (call.name === 'poetry check' ? inert(call) : query(call)),
      'config --list': inert,
      'config * * !--local': configures,
      'self|global': unlessAsking(systemInstall),
      'add|remove|install|uninstall|update|sync|lock': installs,
    },
    '-C --directory',
  ),
  'conda mamba micromamba': cases(
    {
      run: runsInProject('-n --name -p --prefix'),
      'list|info': inert,
      'env list|export !-f|--file': inert,
      'config --show|--get|--show-sources': inert,
      'config|init': configures,
      'install|update|upgrade': (call) =>
        call.args.some(({ text }) => /^(base|conda)$/.test(text))
          ? systemInstall(call)
          : installs(call),
    },
    '-n --name -p --prefix -c',
  ),
  twine: cases({ 'upload|register': publishes }),
  'manage.py django-admin django': django,
  alembic: cases({ 'downgrade --sql': dryRun, downgrade: dropsData, revision: ordinary }, '-c -x'),
  celery: cases(
    { purge: dropsData, 'control shutdown|revoke|terminate': dropsData, '': write() },
    '-A --app -b',
  ),
  ruff: cases({
    'format --check|--diff': inert,
    'check --diff': inert,
    'rule|version|config|linter': inert,
    clean: cleans,
    '': ordinary,
  }),
  'black isort yapf autopep8': checker('--check|--check-only|--diff'),
  'tox nox': (call) => {
    ordinary(call)
    for (const { text } of call.valued('-e -s').options.values('-e', '-s')) warnOfName(call, text)
  },
  'invoke inv fab poe': targets,
  ...each(
    `pytest py.test unittest doctest nose2 mypy pyright pylint flake8 pyflakes pycodestyle bandit
      vulture autoflake pyupgrade venv virtualenv compileall py_compile http.server uvicorn
      gunicorn sphinx-build pip-compile pip-sync pip-audit pyinstaller cprofile timeit behave
      locust`,
    ordinary,
  ),
}
