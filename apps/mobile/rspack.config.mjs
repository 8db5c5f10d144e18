import * as Repack from '@callstack/repack'

export default Repack.defineRspackConfig(({ mode }) => ({
  context: import.meta.dirname,
  entry: './index.js',
  resolve: Repack.getResolveOptions({ enablePackageExports: true }),
  // Re.Pack would expect to download any further chunk, and the app downloads no code.
  output: { asyncChunks: false },
  // Each module keeps its path, by which scripts/check-native.ts tells whose code it is.
  optimization: { moduleIds: 'named', concatenateModules: false },
  module: {
    rules: [
      {
        test: /\.[cm]?[jt]sx?$/,
        type: 'javascript/auto',
        use: {
          // The SWC loader turns a labelled break in the QR decoder into invalid code.
          loader: '@callstack/repack/babel-loader',
          options: { root: import.meta.dirname, envName: mode },
        },
      },
      ...Repack.getAssetTransformRules(),
    ],
  },
  plugins: [new Repack.RepackPlugin()],
}))
