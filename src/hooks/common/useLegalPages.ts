import { Linking } from 'react-native';
import { showErrorToast } from '../../errors/toasts';
import { useServices } from './useServices';

export function useLegalPages(): { openTerms: () => void; openPrivacy: () => void } {
  const { publicBaseUrl } = useServices().settings;
  return {
    openTerms: () => void Linking.openURL(`${publicBaseUrl}/terms`).catch(showErrorToast),
    openPrivacy: () => void Linking.openURL(`${publicBaseUrl}/privacy`).catch(showErrorToast),
  };
}
