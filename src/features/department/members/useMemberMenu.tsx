import {
  memberActions,
  SPACES,
  type Member,
  type MemberAction,
  type Space,
} from '@pinweek/contract';
import { MenuHead } from '../../../shared/components/overlays/MenuHead';
import { useUser } from '../../../shared/hooks/account/useUser';
import { useMoveMember, useRemoveMember } from '../../../shared/hooks/department/useMembers';
import { useTransferOwnership } from '../../../shared/hooks/department/useOwnership';
import { t } from '../../../shared/i18n';
import { spaceTones } from '../../../shared/theme';
import { confirm } from '../../../store/dialog';
import { openMenu, type MenuItem } from '../../../store/menu';
import { showErrorToast, showToast } from '../../../store/toast';
import { contactItems } from './contactItems';

/** Returns how to open a member's menu: ways to reach them, then what the user may do to them. */
export function useMemberMenu() {
  const user = useUser();
  const moving = useMoveMember();
  const removal = useRemoveMember();
  const transfer = useTransferOwnership();

  async function move(member: Member, space: Space) {
    const moved = await moving.mutateAsync({ userId: member.id, space });
    const names = { name: member.displayName, space: t(`common.spaceInFull.${space}`) };
    showToast(t('department.members.moved', names), {
      label: t('common.undo'),
      onPress: () => member.space && move(moved, member.space).catch(showErrorToast),
    });
  }

  async function makeOwner({ id, displayName: name }: Member) {
    const isSure = await confirm({
      icon: 'owner',
      tone: 'amber',
      title: t('department.members.makeOwnerTitle', { name }),
      message: t('department.members.makeOwnerMessage'),
      action: t('department.members.makeOwner'),
    });
    if (!isSure) return;
    await transfer.mutateAsync(id);
    showToast(t('department.members.madeOwner', { name }));
  }

  async function remove({ id, role, displayName: name }: Member) {
    const isSure = await confirm({
      icon: 'removeMember',
      tone: 'red',
      title: t('department.members.removeTitle', { name }),
      message: t(`department.members.removeMessage.${role}`),
      action: t('department.members.remove'),
    });
    if (!isSure) return;
    await removal.mutateAsync(id);
    showToast(t('department.members.removed', { name }));
  }

  const itemsFor: Record<MemberAction, (member: Member) => MenuItem | MenuItem[]> = {
    move: (member) =>
      SPACES.filter((space) => space !== member.space).map((space) => ({
        icon: 'move',
        tone: spaceTones[space],
        label: t('department.members.move', { space: t(`common.spaceInFull.${space}`) }),
        onPress: () => move(member, space),
      })),
    makeOwner: (member) => ({
      icon: 'owner',
      tone: 'amber',
      label: t('department.members.makeOwner'),
      onPress: () => makeOwner(member),
    }),
    remove: (member) => ({
      icon: 'removeMember',
      tone: 'red',
      label: t('department.members.remove'),
      onPress: () => remove(member),
    }),
  };

  return (member: Member) =>
    openMenu({
      head: <MenuHead title={member.displayName} detail={member.memberNumber ?? undefined} />,
      items: [
        ...contactItems(member),
        ...memberActions(user, member).flatMap((action) => itemsFor[action](member)),
      ],
    });
}
