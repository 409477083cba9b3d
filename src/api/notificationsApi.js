import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getListTag} from './tags';

const LATEST_NOTIFICATION_COUNT = 5;

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').PageNotificationResponse} */
    listNotifications: buildPagedQuery(build, {
      query: params => ({url: '/notifications', params}),
      providesTags: [getListTag('Notification')],
    }),
    /** @returns {import('./generated/schema').PageNotificationResponse} */
    listLatestNotifications: build.query({
      query: () => ({
        url: '/notifications',
        params: {limit: LATEST_NOTIFICATION_COUNT},
      }),
      providesTags: [getListTag('Notification')],
    }),
    /** @returns {import('./generated/schema').UnreadCount} */
    getUnreadCount: build.query({
      query: () => '/notifications/unread-count',
      providesTags: [getListTag('Notification')],
    }),
    markNotificationRead: build.mutation({
      query: id => ({url: `/notifications/${id}/read`, method: 'POST'}),
      invalidatesTags: ['Notification'],
    }),
    // Usually nothing is unread, so this leaves invalidation to the live event.
    markRecordNotificationsRead: build.mutation({
      query: targetId => ({
        url: '/notifications/read',
        method: 'POST',
        params: {targetId},
      }),
    }),
    markAllNotificationsRead: build.mutation({
      query: () => ({url: '/notifications/read', method: 'POST'}),
      invalidatesTags: ['Notification'],
    }),
    /** @returns {import('./generated/schema').NotificationSettings} */
    getNotificationSettings: build.query({
      query: () => '/notification-settings',
      providesTags: ['Me'],
    }),
    updateNotificationSetting: build.mutation({
      /** @param {{category: string} & import('./generated/schema').CategorySettingUpdate} args */
      query: ({category, ...body}) => ({
        url: `/notification-settings/${category}`,
        method: 'PATCH',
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
