// Linked without its app ids, AdMob's native code stops the app at launch.
const unlinked = { 'react-native-google-mobile-ads': { platforms: { android: null, ios: null } } };

module.exports = { dependencies: process.env.BANNERS === 'admob' ? {} : unlinked };
