const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always adds the `fetch` background mode. Location tasks do not use it. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
