import { rspack, type RspackOptions } from '@rspack/core'
import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

type BrowserBuild = {
  mode: 'development' | 'production'
  outputPath?: string
  /** Adds the demo computers' panel and codes, which need the server of `npm run dev`. */
  demo?: boolean
}

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url))

const holdsWorklets = (path: string) =>
  /react-native-(reanimated|worklets|gesture-handler)/.test(readFileSync(path, 'utf8'))

export function browserConfig({ mode, outputPath, demo = false }: BrowserBuild): RspackOptions {
  return {
    mode,
    context: here('.'),
    entry: here(demo ? 'demo-entry.tsx' : 'entry.tsx'),
    output: { path: outputPath, publicPath: '/', clean: true },
    devtool: false,
    lazyCompilation: false,
    performance: false,
    // The page is served on loopback, so a small bundle would buy nothing for its build time.
    optimization: { minimize: false, concatenateModules: false },
    resolve: {
      alias: { 'react-native$': 'react-native-web' },
      extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    },
    module: {
      rules: [
        {
          test: /\.tsx?$/,
          loader: 'builtin:swc-loader',
          options: {
            detectSyntax: 'auto',
            jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } },
          },
        },
        // Babel is slow, so it sees only the files that need its worklets plugin.
        {
          test: /\.tsx?$/,
          include: { and: [here('../../apps/mobile/src'), holdsWorklets] },
          loader: 'babel-loader',
          options: {
            babelrc: false,
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['react-native-worklets/plugin'],
          },
        },
        { test: /\.m?js$/, resolve: { fullySpecified: false } },
        // The Markdown parser is CommonJS, in a folder that declares ES modules.
        { test: /[\\/]md4c\.js$/, type: 'javascript/auto' },
        { test: /\.css$/, type: 'css/auto' },
        { test: /\.(png|ttf)$/, type: 'asset/resource' },
      ],
    },
    plugins: [
      new rspack.DefinePlugin({ __DEV__: mode === 'development', global: 'globalThis' }),
      new rspack.HtmlRspackPlugin({ template: here('index.html') }),
    ],
  }
}
