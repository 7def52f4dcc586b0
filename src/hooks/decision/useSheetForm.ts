import type { DecisionFormIssue } from '@tercet/domain/decisionForms';
import { useState } from 'react';
import { playHaptic } from '../../services/device/haptics';
import type { SheetForm } from '../../types/decision';
import { useServerAction } from '../common/useServerAction';

const OVERRUN_ISSUES: (DecisionFormIssue | null)[] = ['choice_too_long', 'note_too_long'];

interface SheetFormOptions<Values> {
  /** What is being edited. The sheet closes, and drops its values, when this changes. */
  subjectId: string | undefined;
  emptyValues: Values;
  findIssue: (values: Values) => DecisionFormIssue | null;
  save: (values: Values) => Promise<void>;
}

interface FormState<Values> {
  subjectId: string | undefined;
  values: Values;
  isVisible: boolean;
  hasUnsavedChanges: boolean;
  wasSubmitted: boolean;
}

interface SheetFormControls<Values> {
  form: SheetForm<Values>;
  /** Opens with the unsaved values if there are any, else with `savedValues`; `changes` apply to either. */
  open: (savedValues: Values, changes?: Partial<Values>) => void;
}

export function useSheetForm<Values>({
  subjectId,
  emptyValues,
  findIssue,
  save,
}: SheetFormOptions<Values>): SheetFormControls<Values> {
  const [state, setState] = useState<FormState<Values>>({
    subjectId,
    values: emptyValues,
    isVisible: false,
    hasUnsavedChanges: false,
    wasSubmitted: false,
  });
  const updateState = (changes: Partial<FormState<Values>>): void =>
    setState((current) => ({ ...current, ...changes }));
  const isSameSubject = state.subjectId === subjectId;
  const issue = findIssue(state.values);

  const saveAction = useServerAction(async () => {
    await save(state.values);
    playHaptic('success');
    updateState({ isVisible: false, hasUnsavedChanges: false });
  });

  function openForm(savedValues: Values, changes?: Partial<Values>): void {
    const hasUnsavedChanges = isSameSubject && state.hasUnsavedChanges;
    const values = { ...(hasUnsavedChanges ? state.values : savedValues), ...changes };
    setState({ subjectId, values, isVisible: true, hasUnsavedChanges, wasSubmitted: false });
  }

  function submitForm(): void {
    if (issue === null) return saveAction.run();
    playHaptic('blocked');
    updateState({ wasSubmitted: true });
  }

  const form: SheetForm<Values> = {
    isVisible: state.isVisible && isSameSubject,
    values: state.values,
    issue: state.wasSubmitted || OVERRUN_ISSUES.includes(issue) ? issue : null,
    isSaving: saveAction.isPending,
    onChange: (changes) =>
      updateState({ values: { ...state.values, ...changes }, hasUnsavedChanges: true }),
    onSave: submitForm,
    onClose: () => updateState({ isVisible: false }),
  };
  return { form, open: openForm };
}
