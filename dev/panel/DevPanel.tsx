import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, Sheet, Stack } from '@/components/ui';
import { colors, opacities, radii, sizes } from '@/theme';

import { useFakeSettings } from '../fakes/settings';
import type { FakeName } from '../fakes/switches';
import { FakeSwitch } from './FakeSwitch';
import { LastEmailCode } from './LastEmailCode';
import { PushMessages } from './PushMessages';
import { TestLogins } from './TestLogins';

/** A tab on the right edge that opens the test logins, the last emailed code and the switches of `fakeNames`. */
export function DevPanel({ fakeNames }: { fakeNames: FakeName[] }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const isVisible = useFakeSettings((settings) => settings.isPanelVisible);
  const close = (): void => setIsOpen(false);

  if (!isVisible) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Development panel"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Icon name="construct" size="xs" color="onPrimary" />
      </Pressable>
      <Sheet isVisible={isOpen} title="Development" onClose={close}>
        <Stack gap="lg">
          <LastEmailCode />
          <TestLogins onSignIn={close} />
          {fakeNames.map((name) => (
            <FakeSwitch key={name} name={name} />
          ))}
          <PushMessages onOpen={close} />
        </Stack>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: sizes.icon.md,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.text,
    opacity: opacities.disabled,
  },
});
