export const LOCALES = ['zh', 'en'];
