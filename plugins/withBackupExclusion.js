const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withPlugins,
} = require('expo/config-plugins');

const { withAndroidSourceFile } = require('./withAndroidSourceFile');

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const EXCLUSIONS = STORAGE_DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="." />`,
).join('\n');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** Runs at each launch, because file operations can reset the attribute. */
const EXCLUDE_DOCUMENTS_SWIFT = `    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents from backup: %@", error.localizedDescription)
    }`;

/** `allowBackup: false` alone does not stop device transfer on Android 12 and later. */
const withDataExtractionRules = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

const withDocumentsExcluded = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    // mergeContents throws when a new template lacks the anchor.
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegateConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });

/** Keeps the app's data out of iCloud backup, Android backup and Android device transfer. */
const withBackupExclusion = (config) =>
  withPlugins(config, [
    withDocumentsExcluded,
    withDataExtractionRules,
    [
      withAndroidSourceFile,
      { path: 'main/res/xml/data_extraction_rules.xml', contents: DATA_EXTRACTION_RULES },
    ],
  ]);

module.exports = withBackupExclusion;
