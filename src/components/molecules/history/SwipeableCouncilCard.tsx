import type { Council } from '@tercet/domain/council';
import { radii, spacing } from '@tercet/tokens/layout';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { PressableArea } from '../../atoms/PressableArea';
import { CouncilCard, type CouncilCardProps } from './CouncilCard';

interface SwipeableCouncilCardProps extends CouncilCardProps {
  /** False closes the row: one row is open at a time, and the list recycles rows. */
  isOpen: boolean;
  onOpenChange: (council: Council, isOpen: boolean) => void;
  onDelete: (council: Council) => void;
}

/** The end of a swipe, or the tap that closes a swiped row, must not open the council. */
function ignorePress(): void {}

export const SwipeableCouncilCard = memo(function SwipeableCouncilCard({
  isOpen,
  onOpenChange,
  ...cardProps
}: SwipeableCouncilCardProps): ReactElement {
  const { council, onPress, onDelete } = cardProps;
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen]);

  function deleteCouncil(): void {
    onOpenChange(council, false);
    onDelete(council);
  }

  const deleteButton = (
    <View aria-hidden={!isOpen} style={styles.actions}>
      <PressableArea
        label="Delete"
        focusable={isOpen}
        onPress={deleteCouncil}
        style={styles.deleteButton}
      >
        <Icon name="trash-outline" size={22} color="onPrimary" />
        <AppText variant="caption" weight={600} color="onPrimary">
          Delete
        </AppText>
      </PressableArea>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={() => deleteButton}
      onSwipeableOpenStartDrag={() => onOpenChange(council, true)}
      onSwipeableWillOpen={() => onOpenChange(council, true)}
      onSwipeableWillClose={() => onOpenChange(council, false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      <CouncilCard {...cardProps} onPress={isOpen ? ignorePress : onPress} />
    </Swipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'visible' },
  card: { paddingHorizontal: spacing.lg },
  actions: { paddingRight: spacing.lg },
  deleteButton: {
    flex: 1,
    minWidth: 84,
    marginLeft: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
