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
  },
  reducers: {
    settingsChanged: (state, {payload}) => ({...state, ...payload}),
  },
  selectors: {
    selectAppearance: state => state.appearance,
    selectLocale: state => state.locale,
    selectServerUrl: state => state.serverUrl,
  },
});

export const {settingsChanged} = settingsSlice.actions;
export const {selectAppearance, selectLocale, selectServerUrl} =
  settingsSlice.selectors;
