import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { downloadAttachment } from '../../../shared/attachments/handOver';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme';
import { formatSize } from '../../../shared/utils/fileSize';
import { useHandOverStore } from '../../../store/handOvers';
import { styles } from './attachment.styles';
import { NoticePreview } from './NoticePreview';
import { useNoticeFile, type NoticeWithFile } from './useNoticeFile';

/** With less room than this beside it, the button goes under the name. */
const NARROWEST_NAME = 160;

export function AttachmentBlock({ notice }: { notice: NoticeWithFile }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { fileKey, name, sizeBytes } = notice.attachment;
  const file = useNoticeFile(notice);
  const isHandingOver = useHandOverStore(({ handOvers }) => fileKey in handOvers);

  return (
    <View style={styles.block}>
      <NoticePreview key={fileKey} notice={notice} file={file} />
      <View style={styles.caption}>
        <View style={[styles.facts, { flexBasis: NARROWEST_NAME * fontScale }]}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="detail" color={colors.muted}>
            {formatSize(sizeBytes)} · {t(`attachment.whereabouts.${file.status}`)}
          </Text>
        </View>
        <Button
          compact
          icon="download"
          label={t('attachment.download')}
          busy={isHandingOver}
          onPress={() => downloadAttachment(notice)}
          style={styles.download}
        />
      </View>
    </View>
  );
}
