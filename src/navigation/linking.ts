import type { LinkingOptions } from '@react-navigation/native';
import { APP_SCHEME, SHARE_PATH_PREFIX } from '@tercet/domain/appLinks';
import { Linking } from 'react-native';
import type { RootParamList } from './routes';

/** Share links open above the first screen, so that closing them has somewhere to go. */
export function createLinking(
  publicBaseUrl: string,
  isSignedIn: boolean,
): LinkingOptions<RootParamList> {
  return {
    prefixes: [`${APP_SCHEME}://`, publicBaseUrl],
    // The default gives up after 150 ms, which loses the link on a slow cold start.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      initialRouteName: isSignedIn ? 'Tabs' : 'SignInEmail',
      screens: { SharedVerdict: `${SHARE_PATH_PREFIX}:token` },
    },
  };
}
