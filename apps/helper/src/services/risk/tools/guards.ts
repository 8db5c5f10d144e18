import { anyOf } from '../patterns'
import { all, destroy, inert, kills, lineWrapper, write, type Family } from '../rules/basic'
import type { Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { textsOf, type Arg } from '../value'

const changesAgent = destroy("Changes an agent's settings")
const types = destroy('Types into a terminal, which could answer a prompt')

const LOOSENS = anyOf(
  /dangerous|danger-full-access|bypass/i,
  /^--(yolo|full-auto|yes-always|allowed-?tools|allow-all\S*|settings)(=|$)/i,
  /approval_policy|^never$|^(acceptEdits|dontAsk|yolo|-y)$/i,
)

const agent = cases({
  'mcp|config|plugin|plugins|features|login|auth list|ls|get|status': write(),
  'mcp|config|plugin|plugins|features|extensions|login|logout|auth|update|install|uninstall|setup-token':
    changesAgent,
  '* delete': destroy("Deletes an agent's data"),
  '': (call) => {
    const flags = textsOf(call.args).filter((text) => !text.includes(' '))
    call.writes('Starts another agent')
    if (flags.some((text) => LOOSENS.test(text)))
      call.destroys('Starts an agent without its usual prompts')
  },
})

const tmuxCommand = cases(
  {
    [`ls|list-sessions|list-windows|lsw|list-panes|lsp|list-clients|list-keys|list-buffers|has-session|has|
    show|show-options|show-option|show-buffer|info`]: inert,
    'capture-pane|capturep|display-message|display -p': inert,
    'send-keys|send|send-prefix|paste-buffer|pasteb|pipe-pane|pipep': types,
    'kill-server|kill-session|kill-window|kill-pane|killp|killw|respawn-pane|respawn-window': kills,
    'new-session|new|new-window|neww|split-window|splitw|run-shell|run|display-popup|popup': all(
      write(),
      lineWrapper('-s -n -t -c -e -x -y -l -F'),
    ),
    [`select-pane|select-window|select-layout|rename-window|rename-session|resize-pane|attach|
      capture-pane|display-message|wait-for`]: write(),
    '': destroy('Changes how tmux behaves'),
  },
  '-t -F -S -E',
)

const tmux: Rule = (call) => {
  const commands: Arg[][] = [[]]
  for (const arg of call.valued('-L -S -f', true).operands) {
    if (arg.text !== ';') commands.at(-1)?.push(arg)
    if (arg.text.endsWith(';')) commands.push([])
    if (arg.text.includes('#(')) call.destroys('Has tmux run a command')
  }
  for (const words of commands) tmuxCommand(call.with(words))
}

export const guards: Family = {
  'farnod farnod.mjs': cases({
    'status|phones|explain|doctor|help': inert,
    '': destroy("Changes Farnod's own state or pairing"),
  }),
  'claude claude-code codex gemini aider opencode cursor-agent amp qwen': agent,
  tmux,
  screen: cases({
    '-X': types,
    '-ls|-list': inert,
    '': all(write(), (call) => call.runs(call.valued('-S -c -t', true).operands)),
  }),
  'xdotool ydotool wtype cliclick': types,
  'zellij wezterm kitty kitten': cases({ 'list-sessions|ls': inert, '': types }),
}
