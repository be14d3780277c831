import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { AdminPortal } from '@/components/portal/AdminPortal';
import { ProspectPortal } from '@/components/portal/ProspectPortal';

export default function PortalScreen(): ReactElement {
  const { data: me } = useMe();
  return me?.role === 'clubAdmin' ? <AdminPortal /> : <ProspectPortal />;
}
