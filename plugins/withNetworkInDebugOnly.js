// app.json removes Android's network permission from every build. Debug builds load their code from the
// developer's computer, so their own manifests, which outrank the main one, put it back.
const { join } = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET = 'android.permission.INTERNET';
const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

async function restoreNetwork(mod) {
  for (const variant of DEBUG_VARIANTS) {
    const path = join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'AndroidManifest.xml');
    const file = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
    const others = (file.manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== INTERNET);
    file.manifest['uses-permission'] = [
      ...others,
      { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
    ];
    await AndroidConfig.Manifest.writeAndroidManifestAsync(path, file);
  }
  return mod;
}

module.exports = (config) => withDangerousMod(config, ['android', restoreNetwork]);
