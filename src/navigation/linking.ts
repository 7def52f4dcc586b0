import type { LinkingOptions } from '@react-navigation/native';
import { APP_SCHEME, SHARE_PATH_PREFIX } from '@tercet/domain/appLinks';
import type { RootParamList } from './routes';

/** Share links open above the first screen, so that closing them has somewhere to go. */
export function createLinking(
  publicBaseUrl: string,
  isSignedIn: boolean,
): LinkingOptions<RootParamList> {
  return {
    prefixes: [`${APP_SCHEME}://`, publicBaseUrl],
    config: {
      initialRouteName: isSignedIn ? 'Tabs' : 'SignInEmail',
      screens: { SharedVerdict: `${SHARE_PATH_PREFIX}:token` },
    },
  };
}
