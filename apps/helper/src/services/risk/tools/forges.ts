import { anyOf, withWords } from '../patterns'
import {
  all,
  configures,
  destroy,
  inert,
  query,
  showsSecret,
  systemInstall,
  uploads,
  write,
  type Family,
} from '../rules/basic'
import type { Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { alarmIn } from '../rules/verbs'
import { textsOf, withText } from '../value'

const GRAVE_ENDPOINT = anyOf(
  withWords(
    /\/(WORD|git\/refs)\b/,
    `merges? releases deployments dispatches secrets protection rulesets collaborators keys
    hooks transfer contents`,
  ),
  /^\/?gists\b|^\/?repos\/[^/]+\/[^/]+$/,
)

const changesForge = destroy('Makes a change on the remote that is hard to undo')

const sendsNoSecret: Rule = (call) => {
  const files = call.options.values('-F', '--body-file', '--input', '--field')
  call.reads(
    files
      .map((arg) => withText(arg, arg.text.replace(/^\w+=@/, '')))
      .filter(({ text }) => !text.includes('=')),
  )
  if (call.output.origin === 'secret' || call.output.origin === 'token') {
    call.destroys('Sends a secret off the computer')
  }
}

const api: Rule = (given) => {
  const call = given.valued('-X -H -f -F -q -t --method --header --field --raw-field --jq --input')
  const fields = textsOf(call.options.values('-f', '-F', '--field', '--raw-field', '--input'))
  const named = call.options.values('-X', '--method').at(-1)?.text.toUpperCase()
  const method = named ?? (fields.length > 0 ? 'POST' : 'GET')
  const mutation = /\bmutation\b[^{]{0,200}\{\s*(\w+)/.exec(fields.join(' '))?.[1] ?? ''
  sendsNoSecret(call)
  query(call)
  if (call.open || !/^(GET|HEAD|POST|PATCH|PUT)$/.test(method)) {
    call.destroys('Deletes something on the remote')
  } else if (alarmIn(mutation) || mutation.startsWith('merge')) {
    changesForge(call)
  } else if (method.startsWith('P') && GRAVE_ENDPOINT.test(call.operands[0]?.text ?? '')) {
    changesForge(call)
  }
}

export const forges: Family = {
  'gh glab tea': cases(
    {
      api,
      'version|help|completion': inert,
      'config|alias|extension get|list': inert,
      'auth token': showsSecret,
      'search|status|browse': query,
      '* list|ls|view|status|diff|checks|watch|get|trace': query,
      'pr|mr merge|accept': destroy('Merges a pull request'),
      '* delete|delete-asset|remove|item-delete': destroy('Deletes something on the remote'),
      'pr|mr close -d|--delete-branch': destroy('Deletes a branch'),
      'release create|upload|edit': destroy('Publishes a release'),
      'gist|snippet create|edit': uploads,
      'repo create --public|--push': destroy('Publishes the repository'),
      'repo archive|rename|edit|transfer': changesForge,
      'repo sync --force': changesForge,
      'secret|variable|ssh-key|gpg-key|deploy-key set|add': destroy(
        'Changes secrets or keys on the remote',
      ),
      'run|ci cancel': destroy('Stops a running job'),
      'auth login|logout|refresh|switch|setup-git': configures,
      'config|alias set': configures,
      'extension install|upgrade': systemInstall,
      'pr|mr|issue|label *': all(sendsNoSecret, write()),
      'release|run download': query,
    },
    '-R --repo -t --title -b --body -F --body-file -m --message',
  ),
}
