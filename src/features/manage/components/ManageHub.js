import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import { CALENDARS_KEY, PROFILE_KEY } from '../../../api/queryKeys';
import { useIsOffline } from '../../../api/SessionProvider';
import { useRefreshQueries } from '../../../api/useRefreshQueries';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';
import { formatCount } from '../../../lib/text';
import { useLayout } from '../../../theme/useLayout';
import { ManageHeader } from '../../calendars/components/ManageHeader';
import { useMembership, useProfile } from '../../currentUser/api';
import { CurrentInviteCard } from '../../invites/components/CurrentInviteCard';
import { useManageSummary } from '../api';
import { canManage, listSections } from '../sections';
import { useSetup } from '../useSetup';
import { SectionTile } from './SectionTile';
import { SetupChecklist } from './SetupChecklist';

const QUEUE_NAMES = ['requests', 'suggestions'];
const TILE_NAMES = ['events', 'members', 'offices', 'roles', 'hours', 'info'];

function getSubtitle(queues, isSettingUp) {
  if (!queues.some(({ status }) => status)) return undefined;
  const itemCount = queues.reduce((sum, { value = 0 }) => sum + value, 0);
  if (itemCount > 0) return `${formatCount(itemCount, 'item')} to review`;
  return isSettingUp ? undefined : 'All caught up';
}

function SectionRow({ section: { name, title, icon, value, status }, isSelected, onPress }) {
  const tone = QUEUE_NAMES.includes(name) && value > 0 ? 'accent' : 'muted';
  return (
    <ListRow
      title={title}
      subtitle={status}
      accessibilityState={{ selected: isSelected }}
      leading={<IconCircle icon={icon} tone={isSelected ? 'inverse' : tone} />}
      onPress={onPress}
    />
  );
}

function SummaryError({ query }) {
  const isOffline = useIsOffline();
  if (!query.isError || isOffline) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      title="The counts didn’t load"
      message={getErrorMessage(query.error)}
    >
      <Button
        label="Retry"
        size="medium"
        tone="surface"
        isLoading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </Banner>
  );
}

/** `onOpen` receives a path relative to Manage. */
export function ManageHub({ calendarId, selectedName, onOpen, onBack }) {
  const membership = useMembership(calendarId);
  const query = useManageSummary(calendarId);
  const refreshQueries = useRefreshQueries([...CALENDARS_KEY, calendarId], PROFILE_KEY);
  const { data: summary, refetch: refetchSummary } = query;
  const { refetch: refetchProfile } = useProfile();
  const { remainingSteps, hideSetup } = useSetup(calendarId);
  const isSettingUp = remainingSteps.length > 0;
  const queues = listSections(QUEUE_NAMES, { membership, summary });
  const otherSections = listSections(TILE_NAMES, { membership, summary });
  const { isCompact, isSplit } = useLayout();
  const hasTiles = !isCompact && otherSections.length > 1;
  const rows = hasTiles ? queues : [...queues, ...otherSections];

  useFocusEffect(
    useCallback(() => {
      refetchSummary({ cancelRefetch: false });
      refetchProfile({ cancelRefetch: false });
    }, [refetchSummary, refetchProfile]),
  );

  const getSectionProps = (section) => ({
    section,
    isSelected: section.name === selectedName,
    onPress: () => onOpen(section.name),
  });

  return (
    <Screen topBar={<TopBar onBack={onBack} />} onRefresh={refreshQueries}>
      <ManageHeader
        calendarId={calendarId}
        title="Manage"
        subtitle={getSubtitle(queues, isSettingUp)}
        hasOfflineBar={!isSplit}
      />
      <SummaryError query={query} />
      {isSettingUp && <SetupChecklist steps={remainingSteps} onOpen={onOpen} onHide={hideSetup} />}
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((section) => (
            <SectionRow key={section.name} {...getSectionProps(section)} />
          ))}
        </RowGroup>
      )}
      {hasTiles && (
        <View className="flex-row flex-wrap gap-2.5">
          {otherSections.map((section) => (
            <SectionTile key={section.name} {...getSectionProps(section)} />
          ))}
        </View>
      )}
      {canManage(membership, 'invites') && (
        <CurrentInviteCard calendarId={calendarId} onOpen={() => onOpen('invites')} />
      )}
      {!membership?.isAdvisor && (
        <Text variant="caption" color="text-muted" className="px-1">
          These come with your role or office.
        </Text>
      )}
    </Screen>
  );
}
