import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

// The action wraps to its own line when it would leave the text narrower than this.
const MIN_BODY_WIDTH = 220;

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
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row style={styles.body}>
        <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle')} color={foreground} />
        <Stack flex accessible role={isError ? 'alert' : undefined}>
          {!!title && (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant={title ? 'caption' : 'captionStrong'} color={foreground}>
            {message}
          </Text>
        </Stack>
      </Row>
      {action && (
        <View style={styles.action}>
          <TextLink label={action.label} onPress={action.onPress} color={foreground} isUnderlined />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BODY_WIDTH },
  // The touch target extends into the notice's padding.
  action: { marginVertical: -spacing.sm },
});
