import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, Row, Screen, Stack, Text, type IconName } from '@/components/ui';

type LegalSection = { icon: IconName; title: string; body: string };

export function LegalDocument({
  name,
  sections,
}: {
  name: 'privacy' | 'terms';
  sections: LegalSection[];
}): ReactElement {
  const { t } = useTranslation('legal');

  return (
    <Screen title={t(`${name}.title`)} subtitle={t(`${name}.subtitle`)}>
      {sections.map(({ icon, title, body }) => (
        <Card key={title} gap="sm">
          <Row gap="md">
            <IconTile icon={icon} />
            <Stack flex>
              <Text role="heading" variant="subheading">
                {title}
              </Text>
            </Stack>
          </Row>
          <Text>{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
