import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, DateTile, HeroCard, Icon, Stack, Text, Touchable, type IconName } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { colors, radii, sizes, spacing } from '@/theme';

type MatchHeroProps = {
  slotStart: string;
  timeZone: string;
  overline: string;
  title: string;
  caption: string;
  icon: IconName;
  badgeCount?: number;
  'aria-label': string;
  onPress: () => void;
};

/** Today's green card about one match. */
export function MatchHero({
  slotStart,
  timeZone,
  overline,
  title,
  caption,
  icon,
  badgeCount = 0,
  ...touchableProps
}: MatchHeroProps): ReactElement {
  const { formatWeekday, formatDayOfMonth } = useDateFormat();

  return (
    <Touchable {...touchableProps}>
      <HeroCard style={styles.card}>
        <DateTile
          tone="onPrimary"
          weekday={formatWeekday(slotStart, timeZone)}
          day={formatDayOfMonth(slotStart, timeZone)}
        />
        <Stack flex>
          <Text variant="overline" color="highlight">
            {overline}
          </Text>
          <Text variant="subheading" color="onPrimary" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="onPrimarySecondary" numberOfLines={2}>
            {caption}
          </Text>
        </Stack>
        <View style={styles.symbol}>
          <Icon name={icon} color="text" />
          <Badge count={badgeCount} style={styles.badge} />
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  symbol: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
