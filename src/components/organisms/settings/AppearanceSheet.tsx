import type { ReactElement } from 'react';
import { View } from 'react-native';
import { THEME_PREFERENCES, type ThemePreference } from '../../../theme/themePreference';
import { THEME_LABELS } from '../../../wording/settings';
import { AppText } from '../../atoms/AppText';
import { CardList } from '../../atoms/CardList';
import { RadioRow } from '../../molecules/common/RadioRow';
import { Sheet } from '../common/Sheet';

interface AppearanceSheetProps {
  isVisible: boolean;
  preference: ThemePreference;
  onSelect: (preference: ThemePreference) => void;
  onClose: () => void;
}

export function AppearanceSheet({
  preference,
  onSelect,
  ...sheetProps
}: AppearanceSheetProps): ReactElement {
  return (
    <Sheet title="Appearance" {...sheetProps}>
      <AppText color="secondaryText">System follows your device’s light or dark setting.</AppText>
      <View role="radiogroup" aria-label="Appearance">
        <CardList>
          {THEME_PREFERENCES.map((name) => (
            <RadioRow
              key={name}
              label={THEME_LABELS[name]}
              isSelected={name === preference}
              onPress={() => onSelect(name)}
            />
          ))}
        </CardList>
      </View>
    </Sheet>
  );
}
