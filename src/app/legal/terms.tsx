import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from '@/components/legal/LegalDocument';

const SECTIONS = [
  { key: 'service', icon: 'tennisball' },
  { key: 'conduct', icon: 'people' },
  { key: 'levels', icon: 'speedometer' },
  { key: 'premium', icon: 'star' },
  { key: 'clubs', icon: 'trophy' },
  { key: 'ending', icon: 'exit' },
] as const;

export default function TermsScreen(): ReactElement {
  const { t } = useTranslation('legal');
  const sections = SECTIONS.map(({ key, icon }) => ({
    icon,
    title: t(`terms.sections.${key}.title`),
    body: t(`terms.sections.${key}.body`),
  }));
  return <LegalDocument name="terms" sections={sections} />;
}
