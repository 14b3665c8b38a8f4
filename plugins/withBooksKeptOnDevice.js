// Keeps the database out of the system's cloud backup and out of phone-to-phone transfer.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';
const exclusions = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

const SWIFT_ANCHOR = '    let delegate = ReactNativeDelegate()';
// expo-sqlite keeps its files in Documents/SQLite, and the mark on a folder covers all that is in it.
const SWIFT_EXCLUSION = `    do {
      var booksFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: booksFolder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try booksFolder.setResourceValues(values)
    } catch {
      NSLog("Could not keep the books out of the system backup: %@", error.localizedDescription)
    }

`;

function nameRulesInManifest(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  return mod;
}

function writeRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, `${RULES_NAME}.xml`), RULES);
  return mod;
}

function excludeAtLaunch(mod) {
  const { contents } = mod.modResults;
  if (contents.includes(SWIFT_EXCLUSION)) return mod;
  if (!contents.includes(SWIFT_ANCHOR)) {
    throw new Error(
      'AppDelegate.swift has changed shape, so the books would reach iCloud. Update this plugin.',
    );
  }
  mod.modResults.contents = contents.replace(SWIFT_ANCHOR, SWIFT_EXCLUSION + SWIFT_ANCHOR);
  return mod;
}

module.exports = (config) => {
  const withRules = withDangerousMod(withAndroidManifest(config, nameRulesInManifest), [
    'android',
    writeRules,
  ]);
  return withAppDelegate(withRules, excludeAtLaunch);
};
