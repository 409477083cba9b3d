import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getListTag} from './tags';

const LATEST_NOTIFICATION_COUNT = 5;

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    /** Pages of {@link import('./generated/schema').NotificationResponse}. */
    listNotifications: buildPagedQuery(build, {
      query: params => ({url: '/notifications', params}),
      providesTags: [getListTag('Notification')],
    }),
    listLatestNotifications: build.query({
      query: () => ({
        url: '/notifications',
        params: {limit: LATEST_NOTIFICATION_COUNT},
      }),
      providesTags: [getListTag('Notification')],
    }),
    /** @returns {import('./generated/schema').UnreadCount} */
    countUnreadNotifications: build.query({
      query: () => '/notifications/unread-count',
      providesTags: [getListTag('Notification')],
    }),
    markNotificationRead: build.mutation({
      query: id => ({method: 'POST', url: `/notifications/${id}/read`}),
      invalidatesTags: ['Notification'],
    }),
    // Usually nothing is unread, so this leaves invalidation to the live event.
    markRecordNotificationsRead: build.mutation({
      query: targetId => ({
        method: 'POST',
        url: '/notifications/read',
        params: {targetId},
      }),
    }),
    markAllNotificationsRead: build.mutation({
      query: () => ({method: 'POST', url: '/notifications/read'}),
      invalidatesTags: ['Notification'],
    }),
    /** @returns {import('./generated/schema').NotificationSettings} */
    getNotificationSettings: build.query({
      query: () => '/notification-settings',
      providesTags: ['Me'],
    }),
    updateNotificationSetting: build.mutation({
      /** @param {{category: string} & import('./generated/schema').CategorySettingUpdate} update */
      query: ({category, ...body}) => ({
        method: 'PATCH',
        url: `/notification-settings/${category}`,
        body,
      }),
      invalidatesTags: ['Me'],
      // Optimistic, so that a switch does not move back until the response arrives.
      onQueryStarted: (update, {dispatch, queryFulfilled}) => {
        const patch = dispatch(
          api.util.updateQueryData(
            'getNotificationSettings',
            undefined,
            ({categories}) => {
              Object.assign(
                categories.find(({category}) => category === update.category),
                update,
              );
            },
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});
