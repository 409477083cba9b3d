import {buildTask} from '@testing/builders/tasks';
import {createTestStore} from '@testing/createTestStore';
import {
  enqueueNewTask,
  enqueueStatusChange,
  selectTaskOverlays,
} from './taskWrites';
import {selectQueuedWrites, writeQueue} from './writeQueue';

const task = buildTask();

const getOverlay = store => selectTaskOverlays(store.getState()).get(task.id);

const setFirstWriteStatus = (store, status) => {
  const [write] = selectQueuedWrites(store.getState());
  return store.dispatch(writeQueue.changeEntry(write.id, {status}));
};

const enqueueTwoStatusChanges = async () => {
  const store = createTestStore();
  await store.dispatch(enqueueStatusChange(task, 'doing'));
  await store.dispatch(enqueueStatusChange({...task, status: 'doing'}, 'done'));
  return store;
};

test('the overlay has the last queued status', async () => {
  const store = await enqueueTwoStatusChanges();

  expect(getOverlay(store)).toMatchObject({
    status: 'done',
    writeStatus: 'pending',
  });
});

test('the overlay ignores a failed write and the writes after it', async () => {
  const store = await enqueueTwoStatusChanges();

  await setFirstWriteStatus(store, 'failed');

  expect(getOverlay(store)).toMatchObject({
    status: undefined,
    writeStatus: 'failed',
  });
});

test.each([
  ['pending', true],
  ['failed', true],
  ['sent', false],
])('a new task whose write is %s has isLocal=%s', async (status, expected) => {
  const store = createTestStore();
  await store.dispatch(enqueueNewTask({id: task.id, title: task.title}, task));

  await setFirstWriteStatus(store, status);

  expect(getOverlay(store).isLocal).toBe(expected);
});
