import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from '@/components/legal/LegalDocument';

const SECTIONS = [
  { key: 'stored', icon: 'server' },
  { key: 'players', icon: 'eye' },
  { key: 'location', icon: 'navigate' },
  { key: 'calendar', icon: 'calendar' },
  { key: 'messages', icon: 'chatbubble' },
  { key: 'others', icon: 'business' },
  { key: 'control', icon: 'options' },
] as const;

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('legal');
  const sections = SECTIONS.map(({ key, icon }) => ({
    icon,
    title: t(`privacy.sections.${key}.title`),
    body: t(`privacy.sections.${key}.body`),
  }));
  return <LegalDocument name="privacy" sections={sections} />;
}
