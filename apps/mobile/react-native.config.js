module.exports = {
  // `start` and `bundle` are Re.Pack's, also when Xcode or Gradle calls them.
  commands: require('@callstack/repack/commands'),
  // The CLI applies this default only to a config that has a `project.ios`.
  project: { ios: { automaticPodsInstallation: true } },
}
