import type { LinkingOptions } from '@react-navigation/native';
import type { RootParamList } from './routes';

/** Share links open above the first screen, so that closing them has somewhere to go. */
export function createLinking(
  publicBaseUrl: string,
  isSignedIn: boolean,
): LinkingOptions<RootParamList> {
  return {
    prefixes: ['tercet://', publicBaseUrl],
    config: {
      initialRouteName: isSignedIn ? 'Tabs' : 'SignInEmail',
      screens: { SharedVerdict: 's/:token' },
    },
  };
}
