import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName, TextVariant } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type IconTextProps = {
  icon: IconName;
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  iconColor?: ColorName;
  isCentered?: boolean;
};

/** One line of text after a small icon. */
export function IconText({
  icon,
  text,
  variant = 'caption',
  color = 'text',
  iconColor = 'primary',
  isCentered = false,
}: IconTextProps): ReactElement {
  return (
    <Row justify={isCentered ? 'center' : 'flex-start'}>
      <Icon name={icon} size="sm" color={iconColor} />
      <Text variant={variant} color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
