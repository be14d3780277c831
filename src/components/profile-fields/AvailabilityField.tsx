import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Row, Stack, Text, Touchable, usePlayerLabels, type IconName } from '@/components/ui';
import { DAY_PARTS, WEEKDAYS, type AvailabilitySlot, type DayPart } from '@/lib/playerAttributes';
import { borderWidths, colors, maxFontScales, radii, sizes } from '@/theme';

import { FieldGroup, type FieldProps } from './FieldGroup';

const DAY_PART_ICONS: Record<DayPart, IconName> = { am: 'partly-sunny', pm: 'sunny', eve: 'moon' };

function DayPartHeader({ dayPart }: { dayPart: DayPart }): ReactElement {
  const { t } = useTranslation('player');

  return (
    <Stack flex accessible align="center">
      <Icon name={DAY_PART_ICONS[dayPart]} color="star" />
      <Text variant="captionStrong" align="center" maxFontSizeMultiplier={maxFontScales.fixed}>
        {t(`dayParts.${dayPart}`)}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScales.fixed}>
        {t(`dayPartHours.${dayPart}`)}
      </Text>
    </Stack>
  );
}

export function AvailabilityField({ value = [], onChange, error }: FieldProps<AvailabilitySlot[]>): ReactElement {
  const { t } = useTranslation('player');
  const { getSlotLabel } = usePlayerLabels();

  function renderCell(cell: AvailabilitySlot): ReactElement {
    const otherSlots = value.filter(({ day, slot }) => day !== cell.day || slot !== cell.slot);
    const isSelected = otherSlots.length < value.length;
    return (
      <Touchable
        key={cell.slot}
        role="checkbox"
        aria-label={getSlotLabel(cell)}
        aria-checked={isSelected}
        hasHaptic
        onPress={() => onChange(isSelected ? otherSlots : [...value, cell])}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        {isSelected && <Icon name="checkmark" color="highlight" />}
      </Touchable>
    );
  }

  return (
    <FieldGroup error={error}>
      <Card gap="sm">
        <Row align="flex-start">
          <View style={styles.weekday} />
          {DAY_PARTS.map((dayPart) => (
            <DayPartHeader key={dayPart} dayPart={dayPart} />
          ))}
        </Row>
        {WEEKDAYS.map((weekday, day) => (
          <Row key={weekday}>
            <Text aria-hidden variant="bodyStrong" maxFontSizeMultiplier={maxFontScales.fixed} style={styles.weekday}>
              {t(`weekdaysShort.${weekday}`)}
            </Text>
            {DAY_PARTS.map((slot) => renderCell({ day, slot }))}
          </Row>
        ))}
      </Card>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  weekday: { width: sizes.touchTarget },
  cell: {
    flex: 1,
    height: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
});
