import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FieldError, IconButton, Input, Row, SegmentedControl, Stack, Text } from '@/components/ui';
import { COURT_LABEL_MAX_LENGTH, COURT_TYPES, type CourtsForm } from '@/lib/portalForms';

type CourtCardProps = { control: Control<CourtsForm>; index: number; onRemove: () => void };

export function CourtCard({ control, index, onRemove }: CourtCardProps): ReactElement {
  const { t } = useTranslation('portal');
  const {
    field: { ref, value: label, onChange: setLabel },
    fieldState: { error },
  } = useController({ control, name: `courts.${index}.label` });
  const { value: type, onChange: setType } = useController({ control, name: `courts.${index}.type` }).field;
  const number = index + 1;

  return (
    <Card gap="sm">
      <Row>
        <Text aria-hidden variant="bodyStrong">
          {t('courts.court')}
        </Text>
        <Stack flex>
          <Input
            ref={ref}
            label={t('courts.labelField', { number })}
            value={label}
            onChangeText={setLabel}
            hasError={!!error}
            maxLength={COURT_LABEL_MAX_LENGTH}
            returnKeyType="done"
          />
        </Stack>
        <IconButton icon="trash-outline" variant="field" label={t('courts.remove', { number })} onPress={onRemove} />
      </Row>
      <FieldError message={error && t(label.trim() ? 'courts.duplicateError' : 'courts.labelError')} />
      <SegmentedControl
        label={t('courts.typeField', { number })}
        options={COURT_TYPES.map((value) => ({ value, label: t(`courts.${value}`) }))}
        value={type}
        onChange={setType}
      />
    </Card>
  );
}
