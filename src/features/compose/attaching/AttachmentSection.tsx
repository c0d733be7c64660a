import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { MenuHead } from '../../../shared/components/overlays/MenuHead';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Text } from '../../../shared/components/Text';
import { TintedIcon } from '../../../shared/components/TintedIcon';
import { Touchable } from '../../../shared/components/Touchable';
import type { Job } from '../../../store/attachingJobs';
import type { Draft } from '../../../store/drafts';
import { openMenu, type MenuItem } from '../../../store/menu';
import { styles } from '../compose.styles';
import type { Upload } from '../usePosting';
import { AttachedFile } from './AttachedFile';
import { JobCard, UploadCard } from './ProgressCards';
import { useSources } from './useSources';

/** Five fit across the narrowest phone. Large text takes them onto more lines. */
const NARROWEST_TILE = 48;

interface Props {
  draft: Draft;
  job: Job | undefined;
  upload: Upload | null;
  isPosting: boolean;
  onCardLayout(event: LayoutChangeEvent): void;
}

/** Changes whenever the card under the tiles has something new to show. */
export function cardKeyOf({
  draft: { file },
  job,
  upload,
}: Pick<Props, 'draft' | 'job' | 'upload'>) {
  if (upload) return 'uploading';
  return job?.step ?? (file === 'original' ? file : file?.path);
}

export function AttachmentSection({ draft, job, upload, isPosting, onCardLayout }: Props) {
  const { t } = useTranslation();
  const sources = useSources(draft);

  const offerSources = () =>
    openMenu({ head: <MenuHead title={t('compose.attachment.replaceTitle')} />, items: sources });

  return (
    <>
      <View style={styles.section}>
        <SectionLabel>{t('compose.attachment.label')}</SectionLabel>
        <View style={styles.sources}>
          {sources.map((source) => (
            <SourceTile key={source.label} {...source} disabled={isPosting || job !== undefined} />
          ))}
        </View>
      </View>
      <View key={cardKeyOf({ draft, job, upload })} onLayout={onCardLayout} style={styles.fileCard}>
        {upload && <UploadCard upload={upload} />}
        {job && <JobCard job={job} />}
        {!upload && !job && (
          <AttachedFile draft={draft} onReplace={offerSources} disabled={isPosting} />
        )}
      </View>
    </>
  );
}

function SourceTile({ icon, tone, label, disabled, onPress }: MenuItem) {
  const width = { flexBasis: NARROWEST_TILE * useWindowDimensions().fontScale };

  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.source, width, disabled && styles.inert]}
    >
      <TintedIcon icon={icon} tone={tone} size={38} />
      <Text variant="pill" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}
