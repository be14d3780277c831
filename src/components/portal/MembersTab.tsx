import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { refreshPortal, useMembers, type Member } from '@/api/portal';
import { useSheetTarget } from '@/components/forms/useSheetTarget';
import { EmptyState, PagedList, SearchField, SectionLabel, Text, useDebouncedValue } from '@/components/ui';
import { sizes, spacing } from '@/theme';

import { MemberRow } from './MemberRow';
import { RemoveMemberSheet } from './RemoveMemberSheet';

function ColumnLabels({ label }: { label: string }): ReactElement {
  const { t } = useTranslation('portal');
  const premiumLabel = (
    <Text aria-hidden variant="overline" color="textSecondary" style={styles.premiumLabel}>
      {t('members.premium')}
    </Text>
  );
  return <SectionLabel label={label} trailing={premiumLabel} />;
}

export function MembersTab({ header, memberCount }: { header: ReactNode; memberCount?: number }): ReactElement {
  const { t } = useTranslation('portal');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const query = useMembers(searchText);
  const removal = useSheetTarget<Member>();
  const members = query.data ?? [];
  const isCountShown = searchText === '' && memberCount !== undefined;

  return (
    <>
      <PagedList
        query={{ ...query, refetch: refreshPortal }}
        items={members}
        isGrouped
        getKey={(member) => member.id}
        renderItem={(member) => <MemberRow member={member} onRemove={() => removal.open(member)} />}
        header={
          <>
            {header}
            {(memberCount !== 0 || typedText !== '') && (
              <SearchField label={t('members.search')} value={typedText} onChangeText={setTypedText} />
            )}
            {members.length > 0 && (
              <ColumnLabels label={isCountShown ? t('members.count', { count: memberCount }) : t('tabs.members')} />
            )}
          </>
        }
        empty={
          searchText ? (
            <EmptyState
              isBelowContent
              icon="search"
              tone="neutral"
              title={t('members.noMatch')}
              message={t('members.noMatchHint')}
            />
          ) : (
            <EmptyState isBelowContent icon="people" title={t('members.empty')} message={t('members.emptyHint')} />
          )
        }
      />
      {removal.target && <RemoveMemberSheet member={removal.target} {...removal.sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the label with the switches, which sit before each row's remove button.
  premiumLabel: { marginRight: sizes.touchTarget + spacing.xs },
});
