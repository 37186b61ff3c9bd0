import { createLocalization, selectLanguageTag } from '../../utils/localization';

/** Replaces each text with the sorted names of its placeholders. A singular may spell its number. */
function describePlaceholders(translation) {
  return JSON.parse(JSON.stringify(translation), (key, value) => {
    if (typeof value !== 'string') return value;
    return key.endsWith('_one') ? '' : (value.match(/{{\w+}}/g) ?? []).sort().join();
  });
}

const getTranslation = (language) =>
  createLocalization().getResourceBundle(language, 'translation');

test.each(['de', 'es', 'fr'])('%s has the keys and placeholders of English', (language) => {
  expect(describePlaceholders(getTranslation(language))).toEqual(
    describePlaceholders(getTranslation('en')),
  );
});

test.each([
  ['system', ['de-AT', 'en-US'], 'de-AT'],
  ['system', ['ja-JP', 'es-MX'], 'es-MX'],
  ['system', ['ja-JP'], 'en'],
  ['fr', ['en-CA', 'fr-CA'], 'fr-CA'],
  ['fr', ['en-US'], 'fr'],
])('the setting %s with phone languages %j selects %s', (language, phoneTags, expectedTag) => {
  expect(selectLanguageTag(language, phoneTags)).toBe(expectedTag);
});
