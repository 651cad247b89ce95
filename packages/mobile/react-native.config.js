// Exceptions to autolinking.

module.exports = {
  dependencies: {
    // iOS signs in with Google through the browser instead.
    'react-native-credentials-manager': { platforms: { ios: null } },
  },
};
