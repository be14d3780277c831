import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { HistoryPreview } from '@/components/history/HistoryPreview';
import { PremiumHistory } from '@/components/history/PremiumHistory';

export default function HistoryScreen(): ReactElement {
  return useMe().data?.plan === 'premium' ? <PremiumHistory /> : <HistoryPreview />;
}
