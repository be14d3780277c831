import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = {
  message: string;
  title?: string;
  /** `danger` is announced as an alert. */
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonAction, 'label' | 'onPress'>;
};

export function Notice({ message, title, tone = 'primary', icon, action }: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);

  return (
    <Row style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle')} color={foreground} />
      <Stack flex accessible role={isError ? 'alert' : undefined} style={styles.text}>
        {!!title && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'caption' : 'captionStrong'} color={foreground}>
          {message}
        </Text>
      </Stack>
      {action && (
        <Stack style={styles.action}>
          <TextLink label={action.label} onPress={action.onPress} color={foreground} isUnderlined />
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.md },
  text: { paddingVertical: spacing.md },
  action: { maxWidth: '35%' },
});
