import { findInputIssues, type InputIssue } from '@tercet/domain/councilInput';
import { normalizeText } from '@tercet/domain/text';
import { getDraftInput, type Draft } from '../../store/draftSlice';

/** The server's rules, plus one of the editor's own: while it is open, it cannot be left blank. */
export function findDraftIssues(draft: Draft): InputIssue[] {
  const issues = findInputIssues(getDraftInput(draft));
  const isEditorBlank =
    draft.areOptionsOpen && draft.options.every((option) => normalizeText(option) === '');
  return isEditorBlank ? [...issues, { code: 'too_few_options' }] : issues;
}
