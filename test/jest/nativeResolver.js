const resolveWorklets = require('react-native-worklets/jest/resolver');

// The Firebase SDKs reach the emulators through their Node builds. Only `@firebase/auth` keeps its
// React Native build, which has the AsyncStorage persistence.
const NODE_BUILD_REQUEST = /^(firebase\/|@firebase\/(?!auth$)|firebase-(admin|functions))/;
const NODE_ONLY_PACKAGE =
  /node_modules\/(firebase-(admin|functions)|@google-cloud|google-|gaxios|gcp-|jwks-rsa)/;

// Like Metro, load this package's source: Babel finds no worklets in its CommonJS build.
const SOURCE_ENTRIES = {
  'react-native-gesture-handler': 'react-native-gesture-handler/src',
  'react-native-gesture-handler/ReanimatedSwipeable':
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
};

module.exports = (request, options) => {
  const needsNodeBuild =
    NODE_BUILD_REQUEST.test(request) || NODE_ONLY_PACKAGE.test(options.basedir);
  return resolveWorklets(
    SOURCE_ENTRIES[request] ?? request,
    needsNodeBuild ? { ...options, conditions: ['node', 'require', 'default'] } : options,
  );
};
