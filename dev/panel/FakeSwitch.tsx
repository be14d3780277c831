import type { ReactElement } from 'react';

import { Chip } from '@/components/ui';

import { useFakeSettings } from '../fakes/settings';
import { FAKE_SWITCHES, type FakeName } from '../fakes/switches';
import { PanelSection } from './PanelSection';

const TITLES: Record<FakeName, string> = {
  billing: 'Store',
  push: 'Push permission',
  appleSignIn: 'Apple sign-in',
  location: 'Location',
  calendar: 'Calendar permission',
  map: 'Map tiles',
};

export function FakeSwitch({ name }: { name: FakeName }): ReactElement {
  const selectedBehavior = useFakeSettings((settings) => settings[name]);
  return (
    <PanelSection title={TITLES[name]}>
      {FAKE_SWITCHES[name].map((behavior) => (
        <Chip
          key={behavior}
          role="radio"
          label={behavior}
          aria-label={`${TITLES[name]}: ${behavior}`}
          isSelected={behavior === selectedBehavior}
          onPress={() => useFakeSettings.setState({ [name]: behavior })}
        />
      ))}
    </PanelSection>
  );
}
