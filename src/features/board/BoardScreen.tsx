import { isStaffMember, SPACES, type Space } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '../../shared/components/Banner';
import { NoticeList } from '../../shared/components/notice/NoticeList';
import { Screen } from '../../shared/components/Screen';
import { Segmented } from '../../shared/components/Segmented';
import { useUser } from '../../shared/hooks/account/useUser';
import { useBoard } from '../../shared/hooks/notices/useNoticeList';
import { showSpace, useBoardSpace } from '../../store/boardSpace';
import { useIsOffline } from '../../store/connection';
import { styles } from './board.styles';
import { BoardHeader } from './BoardHeader';
import { EmptyBoard } from './EmptyBoard';
import { NewNoticeButton } from './NewNoticeButton';

export function BoardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = isStaffMember(useUser());
  const isOffline = useIsOffline();
  const { space } = useBoardSpace();
  const list = useBoard(isStaff ? space : undefined);

  const compose = () => navigation.navigate('Compose', { mode: 'new', space });

  return (
    <Screen>
      <BoardHeader>
        {isStaff && (
          <Segmented<Space>
            options={SPACES}
            value={space}
            labelOf={(option) => t(`common.space.${option}`)}
            onChange={showSpace}
          />
        )}
      </BoardHeader>
      {isOffline && (
        <View style={styles.banner}>
          <OfflineBanner message={t('board.offline')} />
        </View>
      )}
      <NoticeList
        key={space}
        list={list}
        keepsPlace
        empty={<EmptyBoard onPost={isStaff ? compose : undefined} onRetry={list.retry} />}
        contentStyle={isStaff ? styles.clearOfButton : undefined}
      />
      {isStaff && <NewNoticeButton onPress={compose} />}
    </Screen>
  );
}
