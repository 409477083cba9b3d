import {createDurableList} from './durableList';

/** Half-filled forms, as `{id, values}`. */
export const drafts = createDurableList('drafts');

export const selectDraftValues = (state, id) =>
  drafts.selectEntries(state).find(draft => draft.id === id)?.values;

export const saveDraft = (id, values) =>
  drafts.updateEntries(entries => [
    ...entries.filter(draft => draft.id !== id),
    {id, values},
  ]);
