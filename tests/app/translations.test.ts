import { renderHook } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { resources } from '@/i18n/resources';
import { useErrorText } from '@/i18n/useErrorText';
import { selectLanguage } from '@/lib/languages';

function flattenTexts(value: unknown, key = ''): [string, string][] {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value as object).flatMap(([name, child]) => flattenTexts(child, `${key}/${name}`));
}

/** A language may add a `_many` plural form. */
function listTexts(translation: object) {
  return flattenTexts(translation).filter(([key]) => !key.endsWith('_many'));
}

function listKeys(translation: object) {
  return listTexts(translation)
    .map(([key]) => key)
    .sort();
}

/** Returns "key parameter" pairs. `count` and a parameter's `lowerCase` variant are open to every language. */
function listParameters(translation: object) {
  return listTexts(translation).flatMap(([key, text]) =>
    [...text.matchAll(/{{\s*(?!count\b)(?:lowerCase)?(\w+)/g)].map((match) => `${key} ${match[1]?.toLowerCase()}`),
  );
}

it.each(['es', 'fr'] as const)('has the keys of the English text in %s', (language) => {
  expect(listKeys(resources[language])).toEqual(listKeys(resources.en));
});

it.each(['es', 'fr'] as const)('uses no parameter in %s that the English text lacks', (language) => {
  const englishParameters = new Set(listParameters(resources.en));

  expect(listParameters(resources[language]).filter((parameter) => !englishParameters.has(parameter))).toEqual([]);
});

it('has no empty text', () => {
  expect(flattenTexts(resources).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it.each([
  [['es-MX'], 'es'],
  [['ca-ES', 'fr-FR', 'es-ES'], 'fr'],
  [['sv-SE'], 'en'],
])('selects the language for a phone set to %j as %s', (languageTags, expected) => {
  const deviceLocales = languageTags.map((languageTag) => ({ languageTag, languageCode: languageTag.slice(0, 2) }));

  expect(selectLanguage(deviceLocales)).toBe(expected);
});

it.each([
  [{ code: 'not_found' }, 'Esto ya no está disponible.'],
  [{ code: 'code_of_a_newer_server' }, 'Algo ha fallado por nuestra parte. Inténtalo de nuevo en un momento.'],
  [new Error('socket hang up'), 'Algo ha fallado por nuestra parte. Inténtalo de nuevo en un momento.'],
])('translates the error %j as "%s"', async (error, expected) => {
  await i18n.changeLanguage('es');

  const { result } = renderHook(() => useErrorText());

  expect(result.current(error)).toBe(expected);
});
