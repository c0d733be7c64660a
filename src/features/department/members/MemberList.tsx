import type { MemberGroup } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { PagedList } from '../../../shared/components/PagedList';
import { useUser } from '../../../shared/hooks/account/useUser';
import { useMemberList } from '../../../shared/hooks/department/useMembers';
import { useIsOffline } from '../../../store/connection';
import { SentInvitations } from '../invitations/SentInvitations';
import { MemberCard } from './MemberCard';
import { useMemberMenu } from './useMemberMenu';

interface Props {
  group: MemberGroup;
  search: string;
}

/** Memoised, so that typing in the search field does not redraw the cards. */
export const MemberList = memo(function MemberList({ group, search }: Props) {
  const { t } = useTranslation();
  const { isOwner } = useUser();
  const isOffline = useIsOffline();
  const list = useMemberList(group, search);
  const openMenu = useMemberMenu();

  function header() {
    if (!isOffline) return isOwner && group === 'staff' ? <SentInvitations /> : null;
    // With no cards, the error in their place already says that the phone is offline.
    if (list.members.length === 0) return null;
    return <OfflineBanner message={t('department.members.offline')} />;
  }

  return (
    <PagedList
      testID="member-list"
      items={list.members}
      renderItem={({ item }) => <MemberCard member={item} onMenu={openMenu} />}
      list={list}
      header={header()}
      empty={<NoMembers group={group} isSearching={search !== ''} />}
    />
  );
});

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
