import { destroy, inert, write, type Family } from '../rules/basic'
import { cases } from '../rules/cases'
import { changesRepo, git, rewrites } from './git'
import { discards } from './git-refs'

const changesHooks = destroy('Changes git hooks')

export const versionControl: Family = {
  'git hub yadm': git,
  'git-filter-repo bfg': rewrites,
  tig: inert,
  'hg sl': cases({
    'status|st|log|diff|cat|annotate|blame|summary|id|heads|branches|tags|root|paths|files': inert,
    'revert|strip|purge|rollback': discards,
    'update|up|checkout|goto -C|--clean': discards,
    'push !-f|--force': write('Pushes commits'),
    'commit|ci': write('Makes a commit'),
  }),
  svn: cases({
    'status|st|diff|info !-u': inert,
    revert: discards,
    'commit|ci|cleanup !--remove-unversioned': changesRepo,
  }),
  jj: cases(
    {
      'status|st|log|diff|show|root|evolog': inert,
      'op|bookmark|file|config log|list|show': inert,
      'abandon|restore': discards,
      'git push !--deleted': write('Pushes commits'),
      'describe|commit|new': changesRepo,
    },
    '-r -m -R',
  ),
  'pre-commit prek lefthook overcommit': cases({
    'install|uninstall|add|autoupdate': changesHooks,
    '--install|--uninstall': changesHooks,
    run: write(),
  }),
  'husky husky-init simple-git-hooks': changesHooks,
}
