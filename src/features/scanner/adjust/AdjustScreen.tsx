import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { useScanPages, type ReadyPage } from '../../../store/scan';
import { DarkScreen } from '../DarkScreen';
import { area, WHOLE_PHOTO } from '../detection/corners';
import type { PageEdits } from '../imaging/drawPage';
import type { StepProps } from '../routes';
import { styles } from './adjust.styles';
import { AdjustControls } from './AdjustControls';
import { CornerEditor } from './CornerEditor';
import { EditedPage } from './EditedPage';
import { useEdits } from './useEdits';

export function AdjustScreen({ navigation, route }: StepProps<'Adjust'>) {
  const page = useScanPages().find(({ id }) => id === route.params.pageId);
  // A retake replaces the page just before it closes this screen.
  if (!page?.isReady) return null;

  const retake = () => navigation.navigate('Capture', { retakeId: page.id });
  return <Adjust page={page} onRetake={retake} />;
}

function Adjust({ page, onRetake }: { page: ReadyPage; onRetake(): void }) {
  const { t } = useTranslation();
  const { edits, change, keep, isSaving } = useEdits(page);
  const [view, setView] = useState<'corners' | 'preview'>('corners');
  const otherView = view === 'corners' ? 'preview' : 'corners';
  // Once the whole photo is chosen, the same button goes back to the page that was found.
  const cornersToRestore = area(edits.corners) === area(WHOLE_PHOTO) ? page.foundCorners : null;

  function changeAndShow(edit: Partial<PageEdits>) {
    change(edit);
    setView(edit.corners ? 'corners' : 'preview');
  }

  return (
    <DarkScreen
      title={t(`scanner.adjust.${view}`)}
      exit="close"
      action={
        <IconButton
          icon={cornersToRestore ? 'scan' : 'expand'}
          label={t(cornersToRestore ? 'scanner.adjust.foundCorners' : 'scanner.adjust.wholePhoto')}
          variant="glass"
          onPress={() => changeAndShow({ corners: cornersToRestore ?? WHOLE_PHOTO })}
        />
      }
      controls={
        <AdjustControls
          edits={edits}
          isSaving={isSaving}
          onChange={changeAndShow}
          onRetake={onRetake}
          onKeep={keep}
        />
      }
    >
      {view === 'corners' ? (
        <CornerEditor
          photo={page.photo}
          corners={edits.corners}
          onChange={(corners) => change({ corners })}
        />
      ) : (
        <EditedPage photo={page.photo} edits={edits} />
      )}
      <Button
        label={t(`scanner.adjust.${otherView}`)}
        icon={otherView === 'corners' ? 'crop' : 'view'}
        variant="glass"
        compact
        onPress={() => setView(otherView)}
        style={styles.viewSwitch}
      />
    </DarkScreen>
  );
}
