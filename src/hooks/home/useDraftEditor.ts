import type { InputIssue } from '@tercet/domain/councilInput';
import { useState } from 'react';
import {
  draftCleared,
  isDraftEmpty,
  optionAdded,
  optionEdited,
  optionRemoved,
  optionsToggled,
  questionEdited,
  selectDraft,
  type Draft,
} from '../../store/draftSlice';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { findDraftIssues } from './findDraftIssues';

interface DraftEditor {
  draft: Draft;
  isEmpty: boolean;
  issues: InputIssue[];
  onChangeQuestion: (question: string) => void;
  onChangeOption: (optionIndex: number, text: string) => void;
  onAddOption: () => void;
  onRemoveOption: (optionIndex: number) => void;
  onToggleOptions: () => void;
  onClear: () => void;
  clearDraftSheet: { isVisible: boolean; onConfirm: () => void; onClose: () => void };
}

export function useDraftEditor(): DraftEditor {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return {
    draft,
    isEmpty: isDraftEmpty(draft),
    issues: findDraftIssues(draft),
    onChangeQuestion: (question) => dispatch(questionEdited(question)),
    onChangeOption: (optionIndex, text) => dispatch(optionEdited({ optionIndex, text })),
    onAddOption: () => dispatch(optionAdded()),
    onRemoveOption: (optionIndex) => dispatch(optionRemoved(optionIndex)),
    onToggleOptions: () => dispatch(optionsToggled()),
    onClear: () => setIsConfirmingClear(true),
    clearDraftSheet: {
      isVisible: isConfirmingClear,
      onClose: () => setIsConfirmingClear(false),
      onConfirm: () => {
        dispatch(draftCleared());
        setIsConfirmingClear(false);
      },
    },
  };
}
