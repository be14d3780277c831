import type { ReactElement } from 'react';

import { CoachingField } from './CoachingField';
import { CommunicationField } from './CommunicationField';
import { SideField } from './SideField';
import { StyleField } from './StyleField';
import { useProfileField } from './useProfileField';

/** Style, side, coaching and communication, connected to the enclosing profile form. */
export function PlayFields(): ReactElement {
  const style = useProfileField('style');
  const side = useProfileField('side');
  const coaching = useProfileField('coaching');
  const communication = useProfileField('communication');

  return (
    <>
      <StyleField {...style} />
      <SideField {...side} />
      <CoachingField {...coaching} />
      <CommunicationField {...communication} />
    </>
  );
}
