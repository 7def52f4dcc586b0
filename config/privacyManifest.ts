import type { ExpoConfig } from 'expo/config';

const COLLECTED_DATA_TYPES = ['EmailAddress', 'UserID', 'OtherUserContent', 'PurchaseHistory'];

/** Apple's reason codes for the required-reason APIs that React Native and the libraries call. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** Keep this in step with the Privacy Policy and the App Store privacy answers. */
export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((name) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
