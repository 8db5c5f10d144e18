import { join } from 'node:path'

export type Environment = Record<string, string>

export const API_KEY = 'not-a-key-for-the-scripted-model'

export function foldersIn(root: string, temp: string) {
  const home = join(root, 'home')
  return {
    root,
    /** Short enough for Unix sockets, however deep the checkout lies. */
    temp,
    bin: join(root, 'bin'),
    home,
    claudeConfig: join(home, '.claude'),
    codexHome: join(home, '.codex'),
    farnodHome: join(home, '.farnod'),
  }
}
type Folders = ReturnType<typeof foldersIn>

/** Nothing is inherited, so no key or setting of the user's can reach a demo computer. */
export function buildEnvironment(folders: Folders, modelUrl: string): Environment {
  return {
    PATH: `${folders.bin}:/usr/bin:/bin:/usr/sbin:/sbin`,
    HOME: folders.home,
    SHELL: '/bin/bash',
    TERM: 'xterm-256color',
    LANG: process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8',
    // Codex refuses a home inside TMPDIR, so a checkout under /tmp needs one of its own.
    TMPDIR: folders.temp,
    TMUX_TMPDIR: folders.temp,
    XDG_RUNTIME_DIR: folders.temp,
    BASH_SILENCE_DEPRECATION_WARNING: '1',

    // The model server refuses to proxy, which keeps well-behaved programs on loopback.
    http_proxy: modelUrl,
    https_proxy: modelUrl,
    no_proxy: '127.0.0.1,localhost,::1',

    GIT_CEILING_DIRECTORIES: join(folders.root, '..'),
    GIT_CONFIG_NOSYSTEM: '1',
    npm_config_update_notifier: 'false',
    npm_config_offline: 'true',

    CLAUDE_CONFIG_DIR: folders.claudeConfig,
    CLAUDE_CODE_TMPDIR: folders.temp,
    ANTHROPIC_BASE_URL: modelUrl,
    ANTHROPIC_API_KEY: API_KEY,
    CLAUDE_CODE_DISABLE_NONESSENTIAL_TRAFFIC: '1',
    CLAUDE_CODE_DISABLE_OFFICIAL_MARKETPLACE_AUTOINSTALL: '1',
    // It would otherwise read the user's own notes from the folders above the checkout.
    CLAUDE_CODE_DISABLE_CLAUDE_MDS: '1',
    DISABLE_AUTOUPDATER: '1',

    CODEX_HOME: folders.codexHome,

    FARNOD_HOME: folders.farnodHome,
    FARNOD_HOST: '127.0.0.1',
    FARNOD_PORT: '0',
  }
}
