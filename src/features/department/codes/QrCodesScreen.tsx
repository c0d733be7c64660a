import type { SpaceCode } from '@pinweek/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../shared/components/Banner';
import { RowsCard } from '../../../shared/components/Card';
import { ErrorState } from '../../../shared/components/ErrorState';
import { Header } from '../../../shared/components/Header';
import { IconButton } from '../../../shared/components/IconButton';
import { MenuHead } from '../../../shared/components/overlays/MenuHead';
import { LinkRow } from '../../../shared/components/Row';
import { Screen, ScreenBody } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useMember } from '../../../shared/hooks/account/useUser';
import { useJoinCodes } from '../../../shared/hooks/department/useJoining';
import type { ScreenProps } from '../../../shared/routes';
import { spaceTones } from '../../../shared/theme';
import { openMenu } from '../../../store/menu';
import { printPoster } from './codeActions';
import { CodeCard } from './CodeCard';

export function QrCodesScreen({ navigation }: ScreenProps<'QrCodes'>) {
  const { t } = useTranslation();
  const { departmentName } = useMember();
  const { data: codes, error, isPending, refetch } = useJoinCodes();

  // A class may have joined while a code was shown full screen.
  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );

  function choosePoster(choices: SpaceCode[]) {
    openMenu({
      head: (
        <MenuHead title={t('department.codes.print')} detail={t('department.codes.printDetail')} />
      ),
      items: choices.map((spaceCode) => ({
        icon: 'print',
        tone: spaceTones[spaceCode.space],
        label: t(`common.spaceInFull.${spaceCode.space}`),
        onPress: () => printPoster(departmentName, spaceCode),
      })),
    });
  }

  const printButton = codes && (
    <IconButton
      icon="print"
      label={t('department.codes.print')}
      variant="glass"
      onPress={() => choosePoster(codes)}
    />
  );

  return (
    <Screen>
      <Header title={t('department.codes.title')} exit="back" action={printButton} />
      <ScreenBody>
        {isPending && <Skeleton />}
        {error && !codes && <ErrorState error={error} onRetry={refetch} />}
        {codes && (
          <>
            <OfflineBanner message={t('department.codes.offline')} />
            {codes.map((spaceCode) => (
              <CodeCard key={spaceCode.space} spaceCode={spaceCode} />
            ))}
            <RowsCard>
              <LinkRow
                icon="members"
                tone="blue"
                label={t('department.members.title')}
                hint={t('department.codes.membersHint')}
                onPress={() => navigation.navigate('Members')}
              />
            </RowsCard>
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
