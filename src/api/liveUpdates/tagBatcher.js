export const DEBOUNCE_DELAY_MS = 200;
export const MAX_BATCH_DELAY_MS = 2000;

/** Passes the distinct tags of a burst of `addTags` calls to one `onBatch` call. */
export const createTagBatcher = onBatch => {
  const pendingTags = new Set();
  let debounceTimer;
  let deadlineTimer = null;

  const discardBatch = () => {
    clearTimeout(debounceTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = null;
    pendingTags.clear();
  };

  const flushBatch = () => {
    const tags = [...pendingTags];
    discardBatch();
    onBatch(tags);
  };

  const addTags = tags => {
    tags.forEach(tag => pendingTags.add(tag));
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(flushBatch, DEBOUNCE_DELAY_MS);
    deadlineTimer ??= setTimeout(flushBatch, MAX_BATCH_DELAY_MS);
  };

  return {addTags, discardBatch};
};
