import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CouncilInput } from '@tercet/domain/councilInput';
import { MAX_OPTION_COUNT } from '@tercet/domain/limits';
import { normalizeText } from '@tercet/domain/text';
import * as z from 'zod';

const draftSchema = z.object({
  question: z.string(),
  /** The rows of the options editor, blank ones included. They are kept while the editor is closed. */
  options: z.array(z.string()),
  areOptionsOpen: z.boolean(),
  /** Set for a follow-up: the earlier verdict's missing facts. */
  followUpHints: z.array(z.string()).nullable(),
  /** Set by the first submit and cleared by an edit, so that a retry starts no second council. */
  councilId: z.string().nullable(),
});

export const draftStateSchema = z.object({
  current: draftSchema,
  /** The last submitted draft, which returns to the composer when its council ends without a verdict. */
  submitted: draftSchema.nullable(),
});

export type Draft = z.infer<typeof draftSchema>;

export interface DraftPrefill extends CouncilInput {
  followUpHints?: string[];
}

const EMPTY_DRAFT: Draft = {
  question: '',
  options: ['', ''],
  areOptionsOpen: false,
  followUpHints: null,
  councilId: null,
};

const initialState: z.infer<typeof draftStateSchema> = { current: EMPTY_DRAFT, submitted: null };

export function isDraftEmpty({ question, options }: Draft): boolean {
  return [question, ...options].every((text) => normalizeText(text) === '');
}

/** What a submit sends: the options count only while their editor is open. */
export function getDraftInput({ question, options, areOptionsOpen }: Draft): CouncilInput {
  return { question, options: areOptionsOpen ? options : [] };
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    questionEdited({ current }, { payload: question }: PayloadAction<string>) {
      current.question = question;
      current.councilId = null;
      if (question === '') current.followUpHints = null;
    },
    optionEdited({ current }, { payload }: PayloadAction<{ optionIndex: number; text: string }>) {
      current.options[payload.optionIndex] = payload.text;
      current.councilId = null;
    },
    optionAdded({ current }) {
      if (current.options.length < MAX_OPTION_COUNT) current.options.push('');
    },
    optionRemoved({ current }, { payload: optionIndex }: PayloadAction<number>) {
      if (current.options.length > 1) current.options.splice(optionIndex, 1);
      current.councilId = null;
    },
    optionsToggled({ current }) {
      current.areOptionsOpen = !current.areOptionsOpen;
      current.councilId = null;
    },
    draftPrefilled(state, { payload }: PayloadAction<DraftPrefill>) {
      const hasOptions = payload.options.length > 0;
      state.current = {
        question: payload.question,
        options: hasOptions ? payload.options : EMPTY_DRAFT.options,
        areOptionsOpen: hasOptions,
        followUpHints: payload.followUpHints ?? null,
        councilId: null,
      };
    },
    draftCleared(state) {
      state.current = EMPTY_DRAFT;
    },
    submitStarted({ current }, { payload: councilId }: PayloadAction<string>) {
      current.councilId = councilId;
    },
    submitAccepted(state, { payload: draft }: PayloadAction<Draft>) {
      state.submitted = draft;
      if (state.current.councilId === draft.councilId) state.current = EMPTY_DRAFT;
    },
    submittedCouncilEnded(state, { payload }: PayloadAction<{ hasVerdict: boolean }>) {
      if (state.submitted && !payload.hasVerdict && isDraftEmpty(state.current)) {
        state.current = { ...state.submitted, councilId: null };
      }
      state.submitted = null;
    },
  },
  selectors: {
    selectDraft: (state) => state.current,
    selectSubmittedCouncilId: (state) => state.submitted?.councilId ?? null,
  },
});

export const {
  questionEdited,
  optionEdited,
  optionAdded,
  optionRemoved,
  optionsToggled,
  draftPrefilled,
  draftCleared,
  submitStarted,
  submitAccepted,
  submittedCouncilEnded,
} = draftSlice.actions;
export const { selectDraft, selectSubmittedCouncilId } = draftSlice.selectors;
