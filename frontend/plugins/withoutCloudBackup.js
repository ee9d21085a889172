const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The database and photos are in Documents, and the widget's figures in the app group.
// async-storage keeps its own files out of backups.
const EXCLUDE_FROM_BACKUP = `
    let appGroup = Bundle.main.object(forInfoDictionaryKey: "ExpoWidgetsAppGroupIdentifier") as? String
    let privateFolders: [URL?] = [
      FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first,
      appGroup.flatMap {
        FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: $0)?
          .appendingPathComponent("Library")
      },
    ]
    for var folder in privateFolders.compactMap({ $0 }) {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder.setResourceValues(values)
    }`;

/** Keeps the diary out of iCloud backups. On Android, `allowBackup` does the same. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'no-cloud-backup',
      comment: '//',
    }).contents;
    return mod;
  });
