import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { ScreenContainer } from '../../atoms/ScreenContainer';
import { ActionBar } from '../../molecules/common/ActionBar';
import { MessageState } from '../../molecules/common/MessageState';
import { ScreenHeader } from './ScreenHeader';

/** Replaces the app after a rendering error. */
export function AppErrorView({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="Tercet" hasBrandMark />
      <ScrollView contentContainerStyle={styles.content}>
        <MessageState
          icon="construct-outline"
          tone="warning"
          title="Something went wrong"
          message="Your verdicts and your draft are safe. Try again, and update Tercet if this keeps happening."
        />
      </ScrollView>
      <ActionBar buttons={[{ label: 'Try again', onPress: () => resetErrorBoundary() }]} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
