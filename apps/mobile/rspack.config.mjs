import * as Repack from '@callstack/repack'

// Re.Pack's logger swallows the exception that ends a failed build. On an exit code of 0, Xcode and
// Gradle could go on with the bundle of an earlier build.
process.on('uncaughtExceptionMonitor', () => (process.exitCode = 1))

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
  // Libraries try these imports and do without them. Any other warning fails `npm run build`.
  ignoreWarnings: [
    /Can't resolve '(expo-font|react-native-vision-camera-worklets)'/,
    /Can't resolve '@react-native-(vector-icons\/get-image|masked-view\/masked-view)'/,
    { module: /react-native-reanimated.src.jestUtils/ },
  ],
  plugins: [new Repack.RepackPlugin()],
}))
