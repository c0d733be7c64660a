import { joinLink, type SpaceCode } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '../../../shared/theme';

interface Props {
  spaceCode: SpaceCode;
  size: number;
  /** The white border that scanners need, unless the card around the code provides it. */
  margin?: number;
}

export function JoinQr({ spaceCode: { space, code }, size, margin }: Props) {
  const { t } = useTranslation();
  const label = t('department.codes.image', { space: t(`common.space.${space}`) });

  return (
    <View role="img" aria-label={label}>
      <QRCode value={joinLink(code)} size={size} quietZone={margin} color={colors.text} />
    </View>
  );
}
