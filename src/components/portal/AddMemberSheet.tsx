import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAddMember, type Member } from '@/api/portal';
import { FormTextField } from '@/components/forms/FormTextField';
import type { SheetVisibility } from '@/components/forms/useSheetTarget';
import { Button, ErrorNotice, playSuccessHaptic, Sheet, showToast, Text } from '@/components/ui';
import { MEMBERSHIP_CODE_MAX_LENGTH, membershipCodeFormSchema, type MembershipCodeForm } from '@/lib/portalForms';

/** A typed code survives closing the sheet, until it has been accepted. */
export function AddMemberSheet({ isVisible, onClose }: SheetVisibility): ReactElement {
  const { t } = useTranslation('portal');
  const addMember = useAddMember();
  const form = useForm<MembershipCodeForm>({
    resolver: zodResolver(membershipCodeFormSchema),
    defaultValues: { code: '' },
  });

  function closeSheet(): void {
    if (addMember.isError) addMember.reset();
    form.clearErrors();
    onClose();
  }

  function handleSuccess({ firstName }: Member): void {
    form.reset();
    onClose();
    playSuccessHaptic();
    showToast({ message: t('addMember.done', { name: firstName }), tone: 'success' });
  }

  const submitCode = form.handleSubmit(({ code }) => {
    if (!addMember.isPending) addMember.mutate(code, { onSuccess: handleSuccess });
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('addMember.title')}
      footer={<Button label={t('addMember.submit')} isLoading={addMember.isPending} onPress={submitCode} />}
    >
      <Text color="textSecondary">{t('addMember.explanation')}</Text>
      <FormTextField
        control={form.control}
        name="code"
        icon="key-outline"
        label={t('addMember.code')}
        placeholder="XXXX-XXXX"
        errorText={t('addMember.codeError')}
        maxLength={MEMBERSHIP_CODE_MAX_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitCode()}
      />
      <ErrorNotice error={addMember.error} />
    </Sheet>
  );
}
