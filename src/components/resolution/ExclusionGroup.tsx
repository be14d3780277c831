import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Row, RowGroup, Tag, Text, TextLink } from '@/components/ui';
import type { ExclusionCode } from '@/lib/exclusionCodes';
import { sizes, spacing } from '@/theme';

import { CODE_APPEARANCES } from './codeAppearances';
import { ExclusionRow } from './ExclusionRow';

const PREVIEW_ROW_COUNT = 3;

type ExclusionGroupProps = { code: ExclusionCode; resolution: Schemas['Resolution'] };

/** The nearest players with `code`, and a link to all of them. */
export function ExclusionGroup({ code, resolution }: ExclusionGroupProps): ReactElement {
  const { t } = useTranslation('resolution');
  const count = resolution.countsByCode[code];
  const preview = resolution.exclusions.filter((exclusion) => exclusion.code === code).slice(0, PREVIEW_ROW_COUNT);
  const label = t(`codes.${code}`);

  return (
    <RowGroup>
      <Row justify="space-between" style={styles.header}>
        <Row flex accessible role="heading">
          <Tag label={label} {...CODE_APPEARANCES[code]} />
        </Row>
        {count > preview.length ? (
          <TextLink
            label={t('seeAll', { count })}
            aria-label={`${label}: ${t('seeAll', { count })}`}
            onPress={() => router.push(`/resolution/${code}`)}
          />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('playerCount', { count })}
          </Text>
        )}
      </Row>
      {preview.map((exclusion) => (
        <ExclusionRow key={exclusion.candidate.id} exclusion={exclusion} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget + spacing.xs },
});
