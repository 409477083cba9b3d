import {createSlice} from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    /** 'system', 'light' or 'dark' */
    appearance: 'system',
    /** 'en' or 'zh' */
    locale: 'en',
    /** The API's base URL, without a trailing slash. */
    serverUrl: '',
    /** The users who have read what a check-in collects. */
    checkInNoticeUserIds: [],
  },
  reducers: {
    settingsChanged: (state, {payload}) => ({...state, ...payload}),
  },
  selectors: {
    selectAppearance: state => state.appearance,
    selectCheckInNoticeUserIds: state => state.checkInNoticeUserIds,
    selectLocale: state => state.locale,
    selectServerUrl: state => state.serverUrl,
  },
});

export const {settingsChanged} = settingsSlice.actions;
export const {
  selectAppearance,
  selectCheckInNoticeUserIds,
  selectLocale,
  selectServerUrl,
} = settingsSlice.selectors;
