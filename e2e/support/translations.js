import {createInstance} from 'i18next';
import en from '../../src/translations/en';
import {initializeTranslations} from '../../src/translations/initializeTranslations';
import zh from '../../src/translations/zh';

const i18n = initializeTranslations(createInstance(), {en, zh});

export const getTranslator = locale => i18n.getFixedT(locale);
