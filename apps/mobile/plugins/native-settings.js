const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');

/** Android's default of 6 MB is too little for the cache and a long queue of marks together. */
const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

function withLargerStorage(config) {
  return withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== STORAGE_SIZE.key);
    return { ...mod, modResults: [...others, STORAGE_SIZE] };
  });
}

/** Notifications are local only, but expo-notifications asks for the push entitlement regardless. */
function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

// Changes to a native file run in reverse order of listing, so this plugin is listed first.
module.exports = (config) => withoutPush(withLargerStorage(config));
