import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePortalOverview } from '@/api/portal';
import { BottomBar, Button, IconButton, Screen, SegmentedControl } from '@/components/ui';

import { AddMemberSheet } from './AddMemberSheet';
import { EventsTab } from './EventsTab';
import { MembersTab } from './MembersTab';
import { PortalStats } from './PortalStats';
import { SignupsTab } from './SignupsTab';

const TABS = ['members', 'events', 'signups'] as const;

export function AdminPortal(): ReactElement {
  const { t } = useTranslation('portal');
  const { data: overview } = usePortalOverview();
  const [tab, setTab] = useState<(typeof TABS)[number]>('members');
  const [selectedEventId, setSelectedEventId] = useState<string>();
  const [isAddingMember, setIsAddingMember] = useState(false);

  function showSignups(eventId: string): void {
    setSelectedEventId(eventId);
    setTab('signups');
  }

  const header = (
    <>
      <PortalStats overview={overview} />
      <SegmentedControl
        role="tab"
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen
      title={overview?.club.name ?? t('title')}
      subtitle={overview && t('title')}
      trailing={
        <IconButton icon="grid-outline" label={t('courts.open')} onPress={() => router.push('/portal/courts')} />
      }
      body="list"
      footer={
        <BottomBar>
          {tab === 'members' ? (
            <Button icon="person-add" label={t('addMember.open')} onPress={() => setIsAddingMember(true)} />
          ) : (
            <Button icon="add" label={t('events.create')} onPress={() => router.push('/portal/events/new')} />
          )}
        </BottomBar>
      }
    >
      {tab === 'members' && <MembersTab header={header} memberCount={overview?.memberCount} />}
      {tab === 'events' && <EventsTab header={header} onShowSignups={showSignups} />}
      {tab === 'signups' && (
        <SignupsTab header={header} selectedEventId={selectedEventId} onSelect={setSelectedEventId} />
      )}
      <AddMemberSheet isVisible={isAddingMember} onClose={() => setIsAddingMember(false)} />
    </Screen>
  );
}
