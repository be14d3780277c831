import { useRef, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { Card, Notice, Text } from '@/components/ui';
import {
  findSetsError,
  getNextCell,
  getSetWinner,
  parseSets,
  type ResultFormValues,
  type ScoreCell,
} from '@/lib/resultForm';

import { GameCountInput } from './GameCountInput';
import { OutcomeNotice } from './OutcomeNotice';
import { ScoreTable } from './ScoreTable';

function getCellKey({ setIndex, team }: ScoreCell): string {
  return `${setIndex}.${team}`;
}

export function SetsField({ control }: { control: Control<ResultFormValues> }): ReactElement {
  const { t } = useTranslation('results');
  const inputRefs = useRef(new Map<string, TextInput | null>());
  const { field, fieldState } = useController({
    control,
    name: 'sets',
    rules: { validate: (inputs) => findSetsError(inputs) === null },
  });
  const sets = parseSets(field.value);
  const error = findSetsError(field.value);
  // A half-typed set is an error only once the user has tried to save.
  const visibleError = error?.code !== 'incomplete' || fieldState.invalid ? error : null;

  function enterDigit(cell: ScoreCell, digit: string): void {
    const inputs = field.value.map((input, index) =>
      index === cell.setIndex ? { ...input, [cell.team]: digit } : input,
    );
    field.onChange(inputs);
    if (digit === '') return;
    const nextCell = getNextCell(inputs, cell);
    if (nextCell) inputRefs.current.get(getCellKey(nextCell))?.focus();
    else Keyboard.dismiss();
  }

  function renderCell(cell: ScoreCell, label: string): ReactElement {
    const input = field.value[cell.setIndex] ?? { us: '', them: '' };
    return (
      <GameCountInput
        ref={(element) => void inputRefs.current.set(getCellKey(cell), element)}
        label={label}
        value={input[cell.team]}
        onChange={(digit) => enterDigit(cell, digit)}
        isWinner={getSetWinner(input) === cell.team}
        hasError={visibleError?.setIndex === cell.setIndex}
      />
    );
  }

  return (
    <Card>
      <ScoreTable setCount={field.value.length} renderCell={renderCell} />
      {visibleError && (
        <Notice tone="danger" message={t(`setErrors.${visibleError.code}`, { number: visibleError.setIndex + 1 })} />
      )}
      {sets && <OutcomeNotice sets={sets} />}
      <Text variant="caption" color="textSecondary">
        {t('tieBreakHint')}
      </Text>
    </Card>
  );
}
