import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useReportPlayer } from '@/api/safety';
import type { Schemas } from '@/api/types';
import { Button, ErrorNotice, FieldError, OptionCard, Sheet, showToast, Stack, Text, TextField } from '@/components/ui';

type ReportValues = Required<Omit<Schemas['NewReport'], 'reportedId'>>;

const REASONS: ReportValues['reason'][] = ['harassment', 'no_show', 'fake_profile', 'spam', 'other'];
const MAX_NOTE_LENGTH = 1000;

type ReportSheetProps = {
  player: { id: string; firstName: string };
  isVisible: boolean;
  onClose: () => void;
  onBlock: () => void;
};

/**
 * Keeps its draft when it is closed, until the report is sent.
 * The unselected reasons are hidden while the keyboard is open, which keeps the note above it.
 */
export function ReportSheet({ player, isVisible, onClose, onBlock }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('safety');
  const report = useReportPlayer();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { control, handleSubmit, reset, formState } = useForm<ReportValues>({ defaultValues: { note: '' } });

  function finishReport(): void {
    reset();
    onClose();
    showToast({ tone: 'success', message: t('report.done'), action: { label: t('block.confirm'), onPress: onBlock } });
  }

  function submitReport(): void {
    Keyboard.dismiss();
    void handleSubmit((values) => report.mutate({ ...values, reportedId: player.id }, { onSuccess: finishReport }))();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('report.action', { name: player.firstName })}
      subtitle={t('report.subtitle')}
      footer={
        <>
          {formState.errors.reason && <FieldError message={t('report.reasonRequired')} />}
          <ErrorNotice error={report.error} />
          <Button label={t('report.submit')} isLoading={report.isPending} onPress={submitReport} />
        </>
      }
    >
      <Controller
        control={control}
        name="reason"
        rules={{ required: true }}
        render={({ field }) => (
          <Stack gap="sm" role="radiogroup" aria-label={t('report.reason')}>
            {REASONS.filter((reason) => !isKeyboardVisible || reason === field.value).map((reason) => (
              <OptionCard
                key={reason}
                title={t(`report.reasons.${reason}`)}
                isSelected={field.value === reason}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </Stack>
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field }) => (
          <TextField
            label={t('report.note')}
            multiline
            maxLength={MAX_NOTE_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Text variant="caption" color="textSecondary">
        {t('report.evidence')}
      </Text>
    </Sheet>
  );
}
