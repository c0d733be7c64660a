import { isStaffMember } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../shared/components/Row';
import { useMember } from '../../shared/hooks/account/useUser';
import { Section } from './Section';

export function DepartmentSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useMember();

  return (
    <Section title={t('settings.sections.department')}>
      {isStaffMember(user) && (
        <>
          <LinkRow
            icon="members"
            tone="blue"
            label={t('department.members.title')}
            hint={t('settings.department.membersHint')}
            onPress={() => navigate('Members')}
          />
          <LinkRow
            icon="staff"
            tone="green"
            label={t('common.staff')}
            hint={t(
              user.isOwner
                ? 'settings.department.ownersStaffHint'
                : 'settings.department.staffHint',
            )}
            onPress={() => navigate('Members', { group: 'staff' })}
          />
          <LinkRow
            icon="qrCode"
            tone="violet"
            label={t('department.codes.title')}
            hint={t('settings.department.codesHint')}
            onPress={() => navigate('QrCodes')}
          />
        </>
      )}
      <LinkRow
        icon="scan"
        tone="grey"
        label={t('settings.department.join')}
        hint={t('settings.department.joinHint')}
        onPress={() => navigate('Join')}
      />
    </Section>
  );
}
