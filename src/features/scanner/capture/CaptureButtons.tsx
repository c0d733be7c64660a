import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { CountBadge } from '../../../shared/components/CountBadge';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { device } from '../../../shared/device';
import { colors } from '../../../shared/theme';
import type { ScanPage } from '../../../store/scan';
import { styles } from './capture.styles';

interface Props {
  disabled: boolean;
  onPress(): void;
}

export function Shutter(props: Props) {
  const { t } = useTranslation();

  return (
    <Touchable aria-label={t('scanner.capture.shutter')} style={styles.shutter} {...props}>
      <View style={[styles.shutterCore, props.disabled && styles.dimmed]} />
    </Touchable>
  );
}

export function ImportButton({ isImporting, ...props }: Props & { isImporting: boolean }) {
  const { t } = useTranslation();

  return (
    <SideButton
      caption={t('scanner.capture.import')}
      aria-label={t('scanner.capture.importLabel')}
      {...props}
    >
      {isImporting ? (
        <ActivityIndicator color={colors.white} />
      ) : (
        <Icon name="gallery" size={24} color={colors.white} />
      )}
    </SideButton>
  );
}

/** The last photo and the page count. With no pages it leaves a gap, which keeps the shutter centred. */
export function ReviewButton({ pages, ...props }: Props & { pages: ScanPage[] }) {
  const { t } = useTranslation();
  const lastPage = pages.at(-1);
  if (!lastPage) return <View style={styles.side} />;

  return (
    <SideButton
      caption={t('scanner.capture.review')}
      aria-label={t('scanner.capture.reviewLabel', { count: pages.length })}
      {...props}
    >
      <Image
        source={device().files.uriOf(lastPage.photo.path)}
        cachePolicy="none"
        style={styles.lastPhoto}
      />
      <View style={styles.count}>
        <CountBadge count={pages.length} tone="green" />
      </View>
    </SideButton>
  );
}

interface SideButtonProps extends Props {
  caption: string;
  'aria-label': string;
  children: ReactNode;
}

function SideButton({ caption, children, ...props }: SideButtonProps) {
  return (
    <Touchable style={styles.side} {...props}>
      <View style={styles.tile}>{children}</View>
      <Text variant="pill" color={colors.white}>
        {caption}
      </Text>
    </Touchable>
  );
}
