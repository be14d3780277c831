import { renderHook } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { resources } from '@/i18n/resources';
import { useErrorText } from '@/i18n/useErrorText';
import { selectLanguage } from '@/lib/languages';

function flattenTexts(value: unknown, key = ''): [string, string][] {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value as object).flatMap(([name, child]) => flattenTexts(child, `${key}/${name}`));
}

/** Lists each key with its parameters. A language may leave out `count`, and may add a `_many` plural form. */
function describeKeys(translation: object) {
  return flattenTexts(translation)
    .filter(([key]) => !key.endsWith('_many'))
    .map(([key, text]) => {
      const parameters = new Set([...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]));
      parameters.delete('count');
      return [key, ...[...parameters].sort()].join(' ');
    })
    .sort();
}

it.each(['es', 'fr'] as const)('has the keys and parameters of the English text in %s', (language) => {
  expect(describeKeys(resources[language])).toEqual(describeKeys(resources.en));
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
