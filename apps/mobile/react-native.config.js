// `start` and `bundle` are Re.Pack's, also when Xcode or Gradle calls them.
module.exports = { commands: require('@callstack/repack/commands') }
