import { SPACES, type MemberGroup } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Header } from '../../../shared/components/Header';
import { PagedList } from '../../../shared/components/PagedList';
import { Screen } from '../../../shared/components/Screen';
import { SearchField } from '../../../shared/components/SearchField';
import { Segmented } from '../../../shared/components/Segmented';
import { useDebounced } from '../../../shared/hooks/useDebounced';
import { useMemberList } from '../../../shared/hooks/useMembers';
import { useUser } from '../../../shared/hooks/useUser';
import type { ScreenProps } from '../../../shared/routes';
import { useIsOffline } from '../../../store/connection';
import { SentInvitations } from '../invitations/SentInvitations';
import { MemberCard } from './MemberCard';
import { useMemberMenu } from './useMemberMenu';

const GROUPS: MemberGroup[] = [...SPACES, 'staff'];

export function MembersScreen({ route }: ScreenProps<'Members'>) {
  const { t } = useTranslation();
  const [group, setGroup] = useState(route.params?.group ?? 'ug');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const list = useMemberList(group, search);
  const openMenu = useMemberMenu();
  const header = useListHeader(group);

  return (
    <Screen>
      <Header title={t('department.members.title')} exit="back">
        <Segmented<MemberGroup>
          options={GROUPS}
          value={group}
          labelOf={(option) => t(option === 'staff' ? 'common.staff' : `common.space.${option}`)}
          onChange={setGroup}
        />
        <SearchField label={t('department.members.search')} value={typed} onChangeText={setTyped} />
      </Header>
      <PagedList
        key={group}
        testID="member-list"
        items={list.members}
        renderItem={({ item }) => <MemberCard member={item} onMenu={openMenu} />}
        list={list}
        header={header}
        empty={<NoMembers group={group} isSearching={search !== ''} />}
      />
    </Screen>
  );
}

function useListHeader(group: MemberGroup) {
  const { t } = useTranslation();
  const { isOwner } = useUser();
  const isOffline = useIsOffline();

  if (isOffline) return <OfflineBanner message={t('department.members.offline')} />;
  return isOwner && group === 'staff' ? <SentInvitations /> : null;
}

function NoMembers({ group, isSearching }: { group: MemberGroup; isSearching: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isSearching || group === 'staff') {
    return (
      <EmptyState
        icon="search"
        tone="grey"
        title={t('department.members.noMatch')}
        message={t('department.members.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="members"
      title={t('department.members.empty')}
      message={t('department.members.emptyMessage')}
    >
      <Button
        label={t('department.members.showCode')}
        icon="qrCode"
        onPress={() => navigation.navigate('QrCode', { space: group })}
      />
    </EmptyState>
  );
}
