import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApplyProfileEdit } from '@/api/exclusions';
import type { Schemas } from '@/api/types';
import { Button, ErrorNotice, IconButton, playSuccessHaptic, Row, showToast, Stack, Text } from '@/components/ui';
import { borderWidths, colors, spacing } from '@/theme';

import { ShareAppCard } from './ShareAppCard';
import { TipHero } from './TipHero';
import { useTipText } from './useTipText';

type Tip = Schemas['Tip'];

export function TipsCard({ resolution }: { resolution: Schemas['Resolution'] }): ReactElement {
  const { t } = useTranslation('resolution');
  const getTipText = useTipText();
  const mutation = useApplyProfileEdit();
  const [bestTip, ...otherTips] = resolution.tips;
  const isApplying = (tip: Tip): boolean => mutation.isPending && mutation.variables === tip.edit;

  function applyTip(tip: Tip): void {
    if (mutation.isPending) return;
    mutation.mutate(tip.edit, {
      onSuccess: () => {
        playSuccessHaptic();
        showToast({ message: getTipText(tip).confirmation, tone: 'success' });
      },
    });
  }

  if (!bestTip) return <ShareAppCard nearbyCount={resolution.nearbyCount} />;
  return (
    <>
      <TipHero
        icon="bulb"
        overline={t('tips.overline')}
        title={getTipText(bestTip).title}
        caption={bestTip.topTenCount > 0 ? t('tips.topTen', { count: bestTip.topTenCount }) : t('tips.noTopTen')}
        action={
          <Button
            variant="lime"
            size="sm"
            icon="add"
            label={t(`tips.${bestTip.edit.type}.action`)}
            isLoading={isApplying(bestTip)}
            onPress={() => applyTip(bestTip)}
          />
        }
      >
        {otherTips.map((tip) => (
          <Row key={getTipText(tip).edit} style={styles.otherTip}>
            <Stack flex>
              <Text variant="bodyStrong" color="onPrimary">
                {getTipText(tip).edit}
              </Text>
              <Text variant="caption" color="onPrimarySecondary">
                {t('tips.added', { count: tip.addedCount })}
              </Text>
            </Stack>
            <IconButton
              variant="onPrimary"
              icon="add"
              label={getTipText(tip).edit}
              isLoading={isApplying(tip)}
              onPress={() => applyTip(tip)}
            />
          </Row>
        ))}
      </TipHero>
      <ErrorNotice error={mutation.error} />
    </>
  );
}

const styles = StyleSheet.create({
  otherTip: { paddingTop: spacing.sm, borderTopWidth: borderWidths.thin, borderTopColor: colors.onPrimaryFill },
});
