import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { BottomBar, IconButton, Row, Text } from '@/components/ui';
import { addOutboxMessage, setChatDraft, useChatDraftStore } from '@/store/chatOutbox';
import { useIsOffline } from '@/store/connectivity';
import { borderWidths, colors, maxFontScales, radii, sizes, spacing, typography } from '@/theme';

const MAX_MESSAGE_LENGTH = 2_000;
const COUNTER_MIN_LENGTH = 1_800;
// Above the message limit, so that a long paste can be shortened instead of being cut off.
const MAX_DRAFT_LENGTH = 10_000;
// A longer name would wrap the placeholder on a small phone.
const MAX_PLACEHOLDER_NAME_LENGTH = 12;

type ComposerProps = { chatId: string; senderId: string; partnerName: string };

/** The only component that reads the draft, so typing renders nothing else. */
export function Composer({ chatId, senderId, partnerName }: ComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const draft = useChatDraftStore((drafts) => drafts[chatId] ?? '');
  const isOffline = useIsOffline();
  const text = draft.trim();
  const length = [...text].length;
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const isNameShort = partnerName.length <= MAX_PLACEHOLDER_NAME_LENGTH;
  const placeholder = isNameShort ? t('composer.placeholder', { name: partnerName }) : t('composer.label');

  function sendDraft(): void {
    addOutboxMessage({ chatId, senderId, text });
    setChatDraft(chatId, '');
  }

  return (
    <BottomBar>
      {isOffline && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('composer.offline')}
        </Text>
      )}
      {length >= COUNTER_MIN_LENGTH && (
        <Text variant="captionStrong" color={isTooLong ? 'danger' : 'textSecondary'} align="right" aria-live="polite">
          {t(isTooLong ? 'composer.tooLong' : 'composer.length', { length, maxLength: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <Row gap="md" align="flex-end">
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={maxFontScales.fixed}
          maxLength={MAX_DRAFT_LENGTH}
          editable={!isOffline}
          value={draft}
          onChangeText={(value) => setChatDraft(chatId, value)}
          style={[styles.input, draft === '' && styles.emptyInput]}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('composer.send')}
          disabled={length === 0 || isTooLong || isOffline}
          onPress={sendDraft}
        />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: sizes.touchTarget * 3,
    paddingVertical: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.field,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Returns the input to one line after a send.
  emptyInput: { height: sizes.touchTarget },
});
