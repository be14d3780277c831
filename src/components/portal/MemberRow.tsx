import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSetPremiumGrant, type Member } from '@/api/portal';
import { Avatar, IconButton, ListRow, Row, showToast, Switch, usePlayerLabels } from '@/components/ui';
import { useErrorText } from '@/i18n/useErrorText';
import { spacing } from '@/theme';

import { useJoinDate } from './useJoinDate';

export function MemberRow({ member, onRemove }: { member: Member; onRemove: () => void }): ReactElement {
  const { t } = useTranslation('portal');
  const { getLevelLabel } = usePlayerLabels();
  const getErrorText = useErrorText('portal');
  const setGrant = useSetPremiumGrant(member.id);
  const date = useJoinDate(member.joinedAt);
  const name = member.firstName;

  function toggleGrant(isGranted: boolean): void {
    setGrant.mutate(isGranted, { onError: (error) => showToast({ message: getErrorText(error), tone: 'error' }) });
  }

  return (
    <ListRow
      leading={<Avatar size="sm" id={member.id} name={name} />}
      title={name}
      subtitle={t('members.details', { level: getLevelLabel(member.level), date })}
      trailing={
        <Row gap="xxs" style={styles.controls}>
          <Switch
            label={t('members.grantLabel', { name })}
            value={setGrant.isPending ? setGrant.variables : member.premiumGranted}
            onChange={toggleGrant}
          />
          <IconButton
            icon="person-remove-outline"
            variant="plain"
            label={t('removeMember.label', { name })}
            onPress={onRemove}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { marginRight: -spacing.md },
});
