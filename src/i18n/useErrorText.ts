import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';

import { NAMESPACES, type Namespace } from './resources';

/**
 * Returns a function that translates an error, or any object with a `code`.
 * It reads `errors.<code>` from `preferredNamespace` first, then from every other namespace.
 */
export function useErrorText(preferredNamespace: Namespace = 'common'): (error: unknown) => string {
  const { t, i18n } = useTranslation();
  return useCallback(
    (error: unknown): string => {
      const key = `errors.${getErrorCode(error)}`;
      const texts: unknown[] = [preferredNamespace, ...NAMESPACES].map((namespace) =>
        i18n.getResource(i18n.language, namespace, key),
      );
      return texts.find((text) => typeof text === 'string') ?? t('errors.unknown');
    },
    [i18n, preferredNamespace, t],
  );
}
