/**
 * Initializes an i18next `instance` from a list of catalogs per locale. The
 * catalogs merge deeply, so each feature can add keys under `errors`.
 */
export const initializeTranslations = (instance, catalogsByLocale) => {
  instance.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: {},
    // React Native renders text, not HTML.
    interpolation: {escapeValue: false},
  });
  for (const [locale, catalogs] of Object.entries(catalogsByLocale)) {
    for (const catalog of catalogs) {
      instance.addResourceBundle(locale, 'translation', catalog, true);
    }
  }
  return instance;
};
