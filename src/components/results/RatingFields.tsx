import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipRow, FieldError, Stack, StarsInput, Text } from '@/components/ui';
import { RATING_TAGS, type RatingTag, type ResultFormValues } from '@/lib/resultForm';

type RatingFieldsProps = { control: Control<ResultFormValues>; partnerName: string };

export function RatingFields({ control, partnerName }: RatingFieldsProps): ReactElement {
  const { t } = useTranslation('results');
  const stars = useController({ control, name: 'stars', rules: { required: t('rating.required') } });
  const { field: tagsField } = useController({ control, name: 'tags' });
  const title = t('rating.title', { name: partnerName });

  function toggleTag(tag: RatingTag): void {
    const tags = tagsField.value;
    tagsField.onChange(tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]);
  }

  return (
    <Card gap="xs">
      <Text role="heading" variant="subheading" align="center">
        {title}
      </Text>
      <StarsInput label={title} value={stars.field.value} onChange={stars.field.onChange} />
      <Stack align="center">
        <FieldError message={stars.fieldState.error?.message} />
      </Stack>
      <ChipRow isCentered>
        {RATING_TAGS.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={t(`tags.${tag}`)}
            icon={tagsField.value.includes(tag) ? 'checkmark' : 'add'}
            isSelected={tagsField.value.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
