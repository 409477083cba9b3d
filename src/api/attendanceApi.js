import {api} from './api';
import {serializeParams} from './baseQuery';
import {buildPagedQuery} from './pagination';
import {getListTag} from './tags';

// A day's status also depends on approved leave and on who is employed.
const STATUS_TAGS = ['Attendance', 'Request', 'User'].map(getListTag);
const RULE_TAGS = [getListTag('AttendanceRule')];
// A check-in and a check-out on each of 31 days.
const MAX_MONTHLY_RECORD_COUNT = 62;

export const attendanceApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').AttendanceMonth} */
    getAttendanceMonth: build.query({
      query: params => ({
        url: '/attendance',
        params: {...params, limit: MAX_MONTHLY_RECORD_COUNT},
      }),
      providesTags: STATUS_TAGS,
    }),
    createAttendanceRecord: build.mutation({
      /** @param {import('./generated/schema').AttendanceRecordRequest} body */
      query: body => ({url: '/attendance', method: 'POST', body}),
      invalidatesTags: ['Attendance'],
    }),
    saveAttendanceRule: build.mutation({
      /** @param {import('./generated/schema').AttendanceRuleRequest} body */
      query: body => ({url: '/attendance/rule', method: 'PUT', body}),
      invalidatesTags: ['AttendanceRule', 'Attendance', 'Me'],
    }),
    /** @returns {import('./generated/schema').CalendarMonth} */
    getCalendarMonth: build.query({
      query: params => ({url: '/attendance/calendar', params}),
      providesTags: RULE_TAGS,
    }),
    setCalendarDay: build.mutation({
      /** @param {{date: string} & import('./generated/schema').CalendarDayRequest} args */
      query: ({date, isWorkday}) => ({
        url: `/attendance/calendar/${date}`,
        method: 'PUT',
        body: {isWorkday},
      }),
      invalidatesTags: ['AttendanceRule', 'Attendance'],
    }),
    /** @returns {import('./generated/schema').WorkdayCount} */
    getWorkdayCount: build.query({
      query: params => ({url: '/attendance/workdays', params}),
      providesTags: RULE_TAGS,
    }),
    /** @returns {import('./generated/schema').DayReport} */
    getDayReport: buildPagedQuery(build, {
      query: params => ({url: '/attendance/reports/day', params}),
      providesTags: STATUS_TAGS,
    }),
    /** @returns {import('./generated/schema').PageMonthReportRow} */
    getMonthReport: buildPagedQuery(build, {
      query: params => ({url: '/attendance/reports/month', params}),
      providesTags: STATUS_TAGS,
    }),
  }),
});

export const getAttendanceExportPath = params =>
  `/attendance/export?${serializeParams(params)}`;
