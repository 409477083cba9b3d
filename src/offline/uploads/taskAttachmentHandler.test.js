import {createTestStore} from '@testing/createTestStore';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import {enqueueWrite} from '../writeQueue';
import taskAttachmentHandler from './taskAttachmentHandler';

const submitWithResponse = response => {
  startFakeServer({'POST /tasks/task-1/attachments': response});
  return taskAttachmentHandler.submitUpload({
    upload: {targetId: 'task-1'},
    key: 'media-key',
    dispatch: createTestStore().dispatch,
  });
};

test.each([
  ['task-1', true],
  ['task-2', false],
])(
  'while task-1 waits to be created, isBlocked for %s is %s',
  async (targetId, expected) => {
    const store = createTestStore();

    await store.dispatch(
      enqueueWrite({endpointName: 'createTask', recordId: 'task-1'}),
    );

    expect(taskAttachmentHandler.isBlocked(store.getState(), {targetId})).toBe(
      expected,
    );
  },
);

test('finishes the entry when its task has been deleted', async () => {
  await expect(
    submitWithResponse(buildErrorResponse(404, 'not_found')),
  ).resolves.toBeUndefined();
});

test('rejects with any other API error', async () => {
  await expect(
    submitWithResponse(buildErrorResponse(409, 'project_archived')),
  ).rejects.toMatchObject({code: 'project_archived'});
});
