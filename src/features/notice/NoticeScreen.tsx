import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../shared/components/ErrorState';
import { Header } from '../../shared/components/Header';
import { IconButton } from '../../shared/components/IconButton';
import { Screen, ScreenBody } from '../../shared/components/Screen';
import { Skeleton } from '../../shared/components/Skeleton';
import { useNotice } from '../../shared/hooks/notices/useNotice';
import { useNoticeMenu } from '../../shared/menus/useNoticeMenu';
import type { ScreenProps } from '../../shared/routes';
import { GoneNotice } from './GoneNotice';
import { NoticeContent } from './NoticeContent';
import { useSaveAndCountView } from './useSaveAndCountView';

export function NoticeScreen({ route, navigation }: ScreenProps<'Notice'>) {
  const { t } = useTranslation();
  const { notice, published, ...absence } = useNotice(route.params.noticeId);
  const openMenu = useNoticeMenu(navigation.goBack);
  useSaveAndCountView(published);

  return (
    <Screen>
      <Header
        title={t('notice.title')}
        exit="back"
        action={
          notice && (
            <IconButton
              icon="more"
              variant="glass"
              label={t('menu.forThisNotice')}
              onPress={() => openMenu(notice)}
            />
          )
        }
      />
      {notice ? (
        <NoticeContent key={notice.id} notice={notice} />
      ) : (
        <ScreenBody>
          <Absence {...absence} />
        </ScreenBody>
      )}
    </Screen>
  );
}

type AbsenceProps = Pick<ReturnType<typeof useNotice>, 'goneReason' | 'error' | 'refetch'>;

function Absence({ goneReason, error, refetch }: AbsenceProps) {
  if (goneReason) return <GoneNotice reason={goneReason} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return <Skeleton cards={2} />;
}
