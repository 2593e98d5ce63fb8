const { withAppDelegate } = require('expo/config-plugins');
const { insertAfter } = require('./insertAfter');

const EMPTY_CACHE = `
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)`;

/** The desktop sends no cache headers, so iOS could store verse text or reuse a stale response. */
module.exports = function withoutUrlCache(config) {
  return withAppDelegate(config, (delegateConfig) => {
    const file = delegateConfig.modResults;
    if (!file.contents.includes(EMPTY_CACHE)) {
      file.contents = insertAfter(
        file.contents,
        /didFinishLaunchingWithOptions[^{]*\{/,
        EMPTY_CACHE,
      );
    }
    return delegateConfig;
  });
};
