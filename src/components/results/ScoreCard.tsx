import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import type { ScoreCell } from '@/lib/resultForm';
import type { SetScore } from '@/lib/sets';
import { maxFontScales } from '@/theme';

import { cellStyles } from './cellStyles';
import { OutcomeNotice } from './OutcomeNotice';
import { ScoreTable } from './ScoreTable';

/** A result that can no longer be edited. */
export function ScoreCard({ sets, caption }: { sets: SetScore[]; caption?: string }): ReactElement {
  function renderCell({ setIndex, team }: ScoreCell, label: string): ReactElement {
    const set = sets[setIndex] ?? { us: 0, them: 0 };
    const isWinner = set[team] === Math.max(set.us, set.them);
    return (
      <View
        accessible
        role="img"
        aria-label={`${label}: ${set[team]}`}
        style={[cellStyles.frame, isWinner && cellStyles.winnerFrame]}
      >
        <Text
          variant="title"
          maxFontSizeMultiplier={maxFontScales.fixed}
          style={[cellStyles.digit, isWinner && cellStyles.winnerDigit]}
        >
          {set[team]}
        </Text>
      </View>
    );
  }

  return (
    <Card>
      <ScoreTable setCount={sets.length} renderCell={renderCell} />
      <OutcomeNotice sets={sets} />
      {!!caption && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Card>
  );
}
