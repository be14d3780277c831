import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Stack, Text, TextLink, useAnnouncement } from '@/components/ui';
import { removeOutboxMessages, retryOutboxMessage } from '@/store/chatOutbox';

const EXPLAINED_CODES = ['timeout', 'rate_limited', 'chat_readonly', 'invalid_request'] as const;

type MessageFailureProps = { requestId: string; errorCode: string | undefined; canRetry: boolean };

export function MessageFailure({ requestId, errorCode, canRetry }: MessageFailureProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const explainedCode = EXPLAINED_CODES.find((code) => code === errorCode);
  const explanation = explainedCode ? t(`failure.${explainedCode}`) : t('message.failed');
  useAnnouncement(explanation);

  return (
    <Stack align="flex-end">
      <Text role="alert" variant="captionStrong" color="danger" align="right">
        {explanation}
      </Text>
      <Row gap="lg">
        <TextLink label={t('message.delete')} color="textSecondary" onPress={() => removeOutboxMessages([requestId])} />
        {canRetry && <TextLink label={t('common:actions.retry')} onPress={() => retryOutboxMessage(requestId)} />}
      </Row>
    </Stack>
  );
}
