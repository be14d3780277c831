import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Me } from '@/api/me';
import { Avatar, Row, Stack, Text, Touchable } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { moment } from '@/lib/moment';
import { borderWidths, colors, maxFontScales, radii, spacing } from '@/theme';

// A longer name would wrap the greeting at the larger size, as would a narrower phone or enlarged text.
const MAX_LARGE_NAME_LENGTH = 6;
const MIN_LARGE_GREETING_WIDTH = 375;

function getGreetingKey(hour: number): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function TodayHeader({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation('today');
  const { formatLongDate, deviceTimeZone } = useDateFormat();
  const now = moment().tz(deviceTimeZone);
  const [firstName = ''] = (me.displayName ?? '').split(' ');
  const { width, fontScale } = useWindowDimensions();
  const isLarge = width / fontScale >= MIN_LARGE_GREETING_WIDTH && firstName.length <= MAX_LARGE_NAME_LENGTH;

  return (
    <Row gap="md" style={styles.header}>
      <Stack flex>
        <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={maxFontScales.fixed}>
          {formatLongDate(now.toDate())}
        </Text>
        <Text
          role="heading"
          variant={isLarge ? 'title' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.fixed}
        >
          {t(`greetings.${getGreetingKey(now.hour())}`, { name: firstName })}
        </Text>
      </Stack>
      <Touchable
        aria-label={t('profile')}
        onPress={() => router.push('/profile')}
        style={[styles.avatarRing, me.plan === 'premium' && styles.premiumRing]}
      >
        <Avatar size="sm" id={me.id} name={me.displayName} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  avatarRing: {
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  premiumRing: { borderColor: colors.star },
});
