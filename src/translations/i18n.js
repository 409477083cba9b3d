import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './en';
import {initializeTranslations} from './initializeTranslations';
import zh from './zh';

export const CATALOGS = {en, zh};

export const i18n = initializeTranslations(
  i18next.use(initReactI18next),
  CATALOGS,
);
