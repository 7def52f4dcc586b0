import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CouncilDetails } from '@tercet/domain/council';
import { councilRemoved } from './councilsSlice';

const initialState: Record<string, CouncilDetails | undefined> = {};

/** The councils that were opened since launch, by id. Verdict starts from what Running received. */
export const councilDetailsSlice = createSlice({
  name: 'councilDetails',
  initialState,
  reducers: {
    detailsReceived(state, { payload: details }: PayloadAction<CouncilDetails>) {
      state[details.council.id] = details;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(councilRemoved, (state, { payload: councilId }) => {
      state[councilId] = undefined;
    });
  },
  selectors: {
    selectCouncilDetails: (state, councilId: string) => state[councilId],
  },
});

export const { detailsReceived } = councilDetailsSlice.actions;
export const { selectCouncilDetails } = councilDetailsSlice.selectors;
