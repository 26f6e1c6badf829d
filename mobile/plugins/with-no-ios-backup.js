const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DATABASES = `    var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(noBackup)`;

/** expo-sqlite keeps its files in Documents, from where iOS would copy punches and selfies to iCloud. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASES,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
