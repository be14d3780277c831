import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, RiseIn, Row, ScoreRing, Stack, Text } from '@/components/ui';
import { borderWidths, colors, radii, shadows, sizes, spacing } from '@/theme';

const EXAMPLE_SCORE = 95;

/** Welcome's illustration: a tilted suggestion card. */
export function MatchPreview(): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <View aria-hidden>
      <RiseIn index={2}>
        <Card style={styles.card}>
          <Row gap="md">
            <View style={styles.pair}>
              <View style={[styles.player, styles.firstPlayer]}>
                <Icon name="person" color="primary" />
              </View>
              <View style={[styles.player, styles.secondPlayer]}>
                <Icon name="person" color="club" />
              </View>
            </View>
            <Stack flex>
              <Text variant="subheading">{t('welcome.previewTitle')}</Text>
              <Text variant="caption" color="textSecondary">
                {t('welcome.previewReason')}
              </Text>
            </Stack>
            <ScoreRing score={EXAMPLE_SCORE} />
          </Row>
        </Card>
      </RiseIn>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { transform: [{ rotate: '-3deg' }], ...shadows.hero },
  pair: { flexDirection: 'row' },
  player: {
    width: sizes.avatar.md,
    height: sizes.avatar.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick,
    borderColor: colors.card,
  },
  firstPlayer: { backgroundColor: colors.primaryTint },
  secondPlayer: { marginLeft: -spacing.md, backgroundColor: colors.clubTint },
});
