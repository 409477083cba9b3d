import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {drafts, saveDraft, selectDraftValues} from '@offline/drafts';
import {generateId} from '@utils/identifiers';

const EMPTY_DRAFT = {text: '', mentions: []};

/**
 * Holds the unsent comment on `parentId` and stores it on the device. Its
 * `commentId` changes only with its content, so a resend creates no duplicate.
 */
export const useCommentDraft = parentId => {
  const dispatch = useDispatch();
  const draftId = `comment:${parentId}`;
  const storedDraft = useSelector(state => selectDraftValues(state, draftId));
  // The store follows the device write, which is too late for a text input.
  const [editedDrafts, setEditedDrafts] = useState({});
  const draft = editedDrafts[draftId] ?? storedDraft ?? EMPTY_DRAFT;

  const changeDraft = changes => {
    const newDraft = {...draft, ...changes, commentId: generateId()};
    setEditedDrafts({[draftId]: newDraft});
    dispatch(
      newDraft.text === ''
        ? drafts.removeEntry(draftId)
        : saveDraft(draftId, newDraft),
    );
  };
  return {draft, changeDraft, clearDraft: () => changeDraft(EMPTY_DRAFT)};
};
