const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * expo-camera decodes QR codes on Android with ML Kit, which uploads usage metrics to Google and
 * has no setting to stop it. Without this service it finds no upload backend.
 */
module.exports = function withoutScannerTelemetry(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': SERVICE_NAME, 'tools:node': 'remove' } },
    ];
    return manifestConfig;
  });
};
