import {api} from './api';
import {getChangeTags} from './tags';

export const attachmentsApi = api.injectEndpoints({
  endpoints: build => ({
    addTaskAttachment: build.mutation({
      /** @param {{taskId: string} & import('./generated/schema').TaskAttachmentCreate} args */
      query: ({taskId, key}) => ({
        url: `/tasks/${taskId}/attachments`,
        method: 'POST',
        body: {key},
      }),
      invalidatesTags: (_result, error, {taskId}) =>
        error ? [] : [...getChangeTags('Task', taskId), 'Activity'],
    }),
  }),
});
