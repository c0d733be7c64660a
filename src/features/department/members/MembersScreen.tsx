import { SPACES, type MemberGroup } from '@pinweek/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/components/Header';
import { Screen } from '../../../shared/components/Screen';
import { SearchField } from '../../../shared/components/SearchField';
import { Segmented } from '../../../shared/components/Segmented';
import { useDebounced } from '../../../shared/hooks/ui/useDebounced';
import type { ScreenProps } from '../../../shared/routes';
import { MemberList } from './MemberList';

const GROUPS: MemberGroup[] = [...SPACES, 'staff'];

export function MembersScreen({ route }: ScreenProps<'Members'>) {
  const { t } = useTranslation();
  const [group, setGroup] = useState(route.params?.group ?? 'ug');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());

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
      <MemberList key={group} group={group} search={search} />
    </Screen>
  );
}
