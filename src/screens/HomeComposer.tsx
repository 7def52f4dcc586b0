import type { ReactElement } from 'react';
import { ConfirmSheet } from '../components/organisms/common/ConfirmSheet';
import { ConsentSheet } from '../components/organisms/consent/ConsentSheet';
import { QuestionComposer } from '../components/organisms/home/QuestionComposer';
import { useIsOffline } from '../hooks/common/useIsOffline';
import { useDraftEditor } from '../hooks/home/useDraftEditor';
import { useDraftSubmission } from '../hooks/home/useDraftSubmission';

/** Separate from `HomeScreen`, so that a keystroke does not render the list of councils. */
export function HomeComposer(): ReactElement {
  const { clearDraftSheet, ...editor } = useDraftEditor();
  const { consentSheet, ...submission } = useDraftSubmission();
  const isOffline = useIsOffline();
  return (
    <>
      <QuestionComposer {...editor} {...submission} isOffline={isOffline} />
      <ConsentSheet {...consentSheet} />
      <ConfirmSheet
        title="Clear this draft?"
        message="Your question and its options will be removed."
        confirmLabel="Clear"
        cancelLabel="Keep draft"
        isDestructive
        {...clearDraftSheet}
      />
    </>
  );
}
