import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HeroCard, IconText, Row, Text, type IconName } from '@/components/ui';

type TipHeroProps = {
  icon: IconName;
  overline: string;
  title: string;
  caption: string;
  action: ReactNode;
  children?: ReactNode;
};

/** The green card that opens the resolution center. */
export function TipHero({ icon, overline, title, caption, action, children }: TipHeroProps): ReactElement {
  return (
    <HeroCard>
      <IconText icon={icon} text={overline} variant="overline" color="highlight" iconColor="highlight" />
      <Text role="heading" variant="heading" color="onPrimary">
        {title}
      </Text>
      <Row wrap gap="md">
        <Text variant="caption" color="onPrimarySecondary" style={styles.caption}>
          {caption}
        </Text>
        {action}
      </Row>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1, flexBasis: '35%' },
});
