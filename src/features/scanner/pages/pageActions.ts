import { AccessibilityInfo } from 'react-native';
import { t } from '../../../shared/i18n';
import type { ScanPage } from '../../../store/scan';
import { showErrorToast, showToast } from '../../../store/toast';
import { deletePage, movePage, restorePage } from '../scan/pages';
import type { SpokenAction } from './GridButton';

export function deleteWithUndo(page: ScanPage, index: number): void {
  const offerUndo = () =>
    showToast(t('scanner.pages.deleted', { number: index + 1 }), {
      label: t('common.undo'),
      onPress: () => restorePage(page, index).catch(showErrorToast),
    });
  deletePage(page.id).then(offerUndo, showErrorToast);
}

/** What a screen reader offers in place of dragging. */
export function moveActions(page: ScanPage, index: number, total: number): SpokenAction[] {
  function moveTo(toIndex: number) {
    const news = t('scanner.pages.moved', { number: toIndex + 1, total });
    const announce = () => AccessibilityInfo.announceForAccessibility(news);
    movePage(page.id, toIndex).then(announce, showErrorToast);
  }

  const moves = [
    { name: 'moveEarlier', toIndex: index - 1 },
    { name: 'moveLater', toIndex: index + 1 },
  ] as const;

  return moves
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < total)
    .map(({ name, toIndex }) => ({
      name,
      label: t(`scanner.pages.${name}`),
      run: () => moveTo(toIndex),
    }));
}
