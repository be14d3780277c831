import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text } from '@/components/ui';
import { TEAMS, type ScoreCell } from '@/lib/resultForm';
import { maxFontScales, sizes } from '@/theme';

type ScoreTableProps = { setCount: number; renderCell: (cell: ScoreCell, label: string) => ReactElement };

/** One column per set, so that a screen reader and the Tab key follow the order in which a score is read. */
export function ScoreTable({ setCount, renderCell }: ScoreTableProps): ReactElement {
  const { t } = useTranslation('results');

  return (
    <Row align="flex-end">
      <Stack flex gap="sm">
        {TEAMS.map((team) => (
          <View key={team} style={styles.teamLabel}>
            <Text
              variant="captionStrong"
              color={team === 'us' ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={maxFontScales.fixed}
            >
              {t(`teams.${team}`)}
            </Text>
          </View>
        ))}
      </Stack>
      {Array.from({ length: setCount }, (_value, setIndex) => (
        <Stack key={setIndex} gap="sm" style={styles.column}>
          <Text variant="overline" color="textSecondary" align="center" maxFontSizeMultiplier={maxFontScales.fixed}>
            {t('setLabel', { number: setIndex + 1 })}
          </Text>
          {TEAMS.map((team) => (
            <View key={team}>{renderCell({ setIndex, team }, t(`cellLabels.${team}`, { number: setIndex + 1 }))}</View>
          ))}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  teamLabel: { height: sizes.tile, justifyContent: 'center' },
  column: { width: '19.5%' },
});
