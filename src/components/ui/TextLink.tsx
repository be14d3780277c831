import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, type ColorName } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type TextLinkProps = {
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** For an action beside text of the same colour. */
  isUnderlined?: boolean;
  role?: 'link' | 'button';
  'aria-label'?: string;
};

/** A small text action with a full-size touch target and no horizontal padding. */
export function TextLink({
  label,
  color = 'primary',
  isUnderlined = false,
  role = 'button',
  ...touchableProps
}: TextLinkProps): ReactElement {
  return (
    <Touchable role={role} style={styles.link} {...touchableProps}>
      <Text variant="captionStrong" color={color} align="center" style={isUnderlined && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
