import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { usePlayerLabels } from '@/components/ui';

type TipText = {
  /** "Add Wednesday evening" */
  edit: string;
  /** "Add Wednesday evening, meet 17 more players" */
  title: string;
  /** "Wednesday evening added" */
  confirmation: string;
};

export function useTipText(): (tip: Schemas['Tip']) => TipText {
  const { t } = useTranslation('resolution');
  const { getSlotLabel } = usePlayerLabels();

  return ({ edit, addedCount }) => {
    const value = edit.type === 'add_slot' ? getSlotLabel(edit) : String(edit.maxDistanceKm);
    // Spanish and French write weekdays in lower case inside a sentence.
    const params = { value, lowerCaseValue: value.toLowerCase() };
    const editText = t(`tips.${edit.type}.edit`, params);
    return {
      edit: editText,
      title: t('tips.title', { edit: editText, count: addedCount }),
      confirmation: t(`tips.${edit.type}.confirmation`, params),
    };
  };
}
