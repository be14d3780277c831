import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PartnerDetail } from '@/api/partners';
import { IconText } from '@/components/ui';
import { typography } from '@/theme';

/** Says where a partner's level comes from. Keeps its height until `reputation` loads, so that the header stays still. */
export function ReputationLine({ reputation }: { reputation: PartnerDetail['reputation'] | undefined }): ReactElement {
  const { t } = useTranslation('partners');

  if (!reputation) return <View style={styles.placeholder} />;
  if (reputation.matchCount === 0) {
    return (
      <IconText
        icon="person-circle"
        iconColor="onPrimarySecondary"
        color="onPrimarySecondary"
        text={t('reputation.selfAssessed')}
      />
    );
  }
  return (
    <IconText
      icon="shield-checkmark"
      iconColor="highlight"
      color="onPrimarySecondary"
      text={t('reputation.matches', { count: reputation.matchCount })}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { height: typography.caption.lineHeight },
});
