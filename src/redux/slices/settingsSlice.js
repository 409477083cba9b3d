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
    /** The company whose set-up guide is hidden on this phone. */
    hiddenSetupCompanyId: null,
  },
  reducers: {
    settingsChanged: (state, {payload}) => ({...state, ...payload}),
  },
  selectors: {
    selectAppearance: state => state.appearance,
    selectCheckInNoticeUserIds: state => state.checkInNoticeUserIds,
    selectHiddenSetupCompanyId: state => state.hiddenSetupCompanyId,
    selectLocale: state => state.locale,
    selectServerUrl: state => state.serverUrl,
  },
});

export const {settingsChanged} = settingsSlice.actions;
export const {
  selectAppearance,
  selectCheckInNoticeUserIds,
  selectHiddenSetupCompanyId,
  selectLocale,
  selectServerUrl,
} = settingsSlice.selectors;
