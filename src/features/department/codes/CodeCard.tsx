import type { SpaceCode } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Card } from '../../../shared/components/Card';
import { SpacePill } from '../../../shared/components/Pill';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useMember } from '../../../shared/hooks/account/useUser';
import { useRegenerateCode } from '../../../shared/hooks/department/useJoining';
import { colors, spacing } from '../../../shared/theme';
import { confirm } from '../../../store/dialog';
import { showErrorToast, showToast } from '../../../store/toast';
import { shareCode } from './codeActions';
import { formatCode } from './formatCode';
import { JoinQr } from './JoinQr';

const QR_SHARE_OF_WIDTH = 0.29;

export function CodeCard({ spaceCode }: { spaceCode: SpaceCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { departmentName } = useMember();
  const { width } = useWindowDimensions();
  const regeneration = useRegenerateCode();
  const { space, code, memberCount } = spaceCode;
  const names = { space: t(`common.space.${space}`) };

  async function regenerate() {
    const isSure = await confirm({
      icon: 'retry',
      tone: 'amber',
      title: t('department.codes.regenerateTitle', names),
      message: t('department.codes.regenerateMessage'),
      action: t('department.codes.regenerate'),
    });
    if (!isSure) return;
    regeneration.mutate(space, {
      onSuccess: () => showToast(t('department.codes.regenerated', names)),
      onError: showErrorToast,
    });
  }

  return (
    <Card>
      <Touchable
        accessibilityHint={t('department.codes.enlargeHint')}
        onPress={() => navigation.navigate('QrCode', { space })}
        style={styles.summary}
      >
        <JoinQr spaceCode={spaceCode} size={width * QR_SHARE_OF_WIDTH} />
        <View style={styles.words}>
          <SpacePill space={space} />
          <Text variant="heading">{t(`common.spaceInFull.${space}`)}</Text>
          <Text variant="detail" color={colors.muted}>
            {t('department.codes.members', { count: memberCount })}
          </Text>
          <Text variant="heading" style={styles.code}>
            {formatCode(code)}
          </Text>
        </View>
      </Touchable>
      <ButtonRow>
        <Button
          label={t('department.codes.share')}
          aria-label={t('department.codes.shareSpace', names)}
          icon="share"
          variant="outline"
          compact
          onPress={() => shareCode(departmentName, spaceCode).catch(showErrorToast)}
        />
        <Button
          label={t('department.codes.regenerate')}
          aria-label={t('department.codes.regenerateSpace', names)}
          icon="retry"
          variant="outline"
          compact
          busy={regeneration.isPending}
          onPress={regenerate}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.page,
    padding: spacing.tight,
  },
  words: { maxWidth: '100%', alignItems: 'flex-start', gap: spacing.tight },
  code: { fontSize: 15, letterSpacing: 1.5 },
});
