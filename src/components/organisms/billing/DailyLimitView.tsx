import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { describeDailyReset, describeProAllowance } from '../../../wording/paywallWording';
import { Pill } from '../../atoms/Pill';
import { ScreenContainer } from '../../atoms/ScreenContainer';
import { ActionBar } from '../../molecules/common/ActionBar';
import { MessageState } from '../../molecules/common/MessageState';
import { PaywallHeader } from './PaywallHeader';

interface DailyLimitViewProps {
  proDailyLimit: number;
  nowMs: number;
  onClose: () => void;
}

export function DailyLimitView({
  proDailyLimit,
  nowMs,
  onClose,
}: DailyLimitViewProps): ReactElement {
  return (
    <ScreenContainer>
      <PaywallHeader message={describeProAllowance(proDailyLimit)} onClose={onClose} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        <MessageState
          icon="time-outline"
          title="You’ve reached today’s limit"
          message={`You can ask again\n${describeDailyReset(nowMs)}.`}
        >
          <Pill icon="checkmark" label="Your question is saved" />
        </MessageState>
      </ScrollView>
      <ActionBar buttons={[{ label: 'Done', onPress: onClose }]} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1 } });
