import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { PartnerCard, PartnerDetail } from '@/api/partners';
import { Avatar, HeroHeader, IconButton, Row, ScoreRing, Stack, Text, usePlayerLabels } from '@/components/ui';
import { maxFontScales } from '@/theme';

import { ReputationLine } from './ReputationLine';

// Past these two limits, a name would break inside a word between the avatar and the ring.
const MIN_WIDTH_WITH_AVATAR = 360;
const MAX_LARGE_NAME_LENGTH = 9;

type PartnerHeaderProps = {
  card: PartnerCard;
  reputation: PartnerDetail['reputation'] | undefined;
  onOpenMenu: () => void;
};

export function PartnerHeader({ card: { partner, score }, reputation, onOpenMenu }: PartnerHeaderProps): ReactElement {
  const { t } = useTranslation('partners');
  const { getLevelLabel, getPlayLabel } = usePlayerLabels();
  const { width } = useWindowDimensions();
  const nameVariant = partner.firstName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title';

  return (
    <HeroHeader
      trailing={<IconButton variant="onPrimary" icon="ellipsis-horizontal" label={t('menu')} onPress={onOpenMenu} />}
    >
      <Row gap="md">
        {width >= MIN_WIDTH_WITH_AVATAR && <Avatar size="lg" id={partner.id} name={partner.firstName} />}
        <Stack flex gap="xxs">
          <Text role="heading" variant={nameVariant} color="onPrimary" maxFontSizeMultiplier={maxFontScales.fixed}>
            {partner.firstName}
          </Text>
          <Text variant="caption" color="onPrimarySecondary">
            {getLevelLabel(partner.level)} · {getPlayLabel(partner)}
          </Text>
          <ReputationLine reputation={reputation} />
        </Stack>
        <ScoreRing size="lg" score={score} isOnPrimary />
      </Row>
    </HeroHeader>
  );
}
