const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const METADATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * Has Google Play download the text recognition model with the app. Otherwise the first label scan starts the
 * download and fails. The entry replaces that of expo-camera, so it repeats `barcode_ui`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []).filter((item) => item.$['android:name'] !== METADATA_NAME),
      { $: { 'android:name': METADATA_NAME, 'android:value': 'barcode_ui,ocr', 'tools:replace': 'android:value' } },
    ];
    return manifestConfig;
  });
