import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that explains an ApiError in the user's language. */
export function useErrorMessage() {
  const { t } = useTranslation('errors');
  return useCallback((error) => t([String(error.code), 'unknown']), [t]);
}
