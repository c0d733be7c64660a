import type { SpaceCode } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Card } from '../../../shared/components/Card';
import { ErrorState } from '../../../shared/components/ErrorState';
import { FullScreenHeader } from '../../../shared/components/FullScreenHeader';
import { Gradient } from '../../../shared/components/Gradient';
import { ScreenBody } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { useMember } from '../../../shared/hooks/account/useUser';
import { useJoinCodes } from '../../../shared/hooks/department/useJoining';
import { useStayAwake } from '../../../shared/hooks/ui/useStayAwake';
import type { ScreenProps } from '../../../shared/routes';
import { colors, spacing } from '../../../shared/theme';
import { showErrorToast } from '../../../store/toast';
import { copyCode, printPoster, shareCode } from './codeActions';
import { formatCode } from './formatCode';
import { JoinQr } from './JoinQr';
import { styles } from './qrCode.styles';

const LARGEST_QR = 480;
/** Scanners need four white squares around a code that is 25 across. */
const MARGIN_SHARE = 4 / 25;

/** One space's code, as large as the screen allows, to hold up or put on a projector. */
export function QrCodeScreen({ route }: ScreenProps<'QrCode'>) {
  const { t } = useTranslation();
  const { space } = route.params;
  const { data: codes, error, isPending, refetch } = useJoinCodes();
  const spaceCode = codes?.find((candidate) => candidate.space === space);
  useStayAwake();

  return (
    <Gradient style={styles.screen}>
      <FullScreenHeader title={t(`common.spaceInFull.${space}`)} exit="close" />
      <ScreenBody>
        <View style={styles.middle}>
          {isPending && <Skeleton cards={1} />}
          {error && !spaceCode && (
            <Card>
              <ErrorState error={error} onRetry={refetch} />
            </Card>
          )}
          {spaceCode && <LargeCode spaceCode={spaceCode} />}
        </View>
      </ScreenBody>
    </Gradient>
  );
}

function LargeCode({ spaceCode }: { spaceCode: SpaceCode }) {
  const { t } = useTranslation();
  const { departmentName } = useMember();
  const { width } = useWindowDimensions();
  const size = Math.min(width - 2 * spacing.page, LARGEST_QR);
  const actions = [
    { name: 'copy', run: () => copyCode(spaceCode) },
    { name: 'share', run: () => shareCode(departmentName, spaceCode) },
    { name: 'print', run: () => printPoster(departmentName, spaceCode) },
  ] as const;

  return (
    <>
      <View style={styles.card}>
        <Text role="heading" variant="title" centered numberOfLines={3} style={styles.words}>
          {departmentName}
        </Text>
        <Text color={colors.muted} centered style={styles.words}>
          {t('department.codes.scanToJoin')}
        </Text>
        <JoinQr spaceCode={spaceCode} size={size} margin={size * MARGIN_SHARE} />
        <Text variant="title" centered selectable style={[styles.words, styles.code]}>
          {formatCode(spaceCode.code)}
        </Text>
      </View>
      <ButtonRow>
        {actions.map(({ name, run }) => (
          <Button
            key={name}
            label={t(`department.codes.${name}`)}
            icon={name}
            variant="outline"
            compact
            onPress={() => run().catch(showErrorToast)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
