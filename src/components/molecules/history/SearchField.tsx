import { radii, sizes, spacing } from '@tercet/tokens/layout';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppTextInput } from '../../atoms/AppTextInput';
import { Icon } from '../../atoms/Icon';
import { IconButton } from '../common/IconButton';

const LABEL = 'Search your questions';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame]}>
      <Icon name="search" size={18} />
      <AppTextInput
        label={LABEL}
        placeholder={LABEL}
        role="searchbox"
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={20}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
