import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogStore } from '../../../store/dialog';
import { useMenuStore } from '../../../store/menu';
import { useToastStore } from '../../../store/toast';
import { ActionMenu } from './ActionMenu';
import { DialogCard } from './DialogCard';
import { DownloadBars } from './DownloadBars';
import { TapShield } from './TapShield';
import { ToastArea } from './ToastArea';
import { ToastBar } from './ToastBar';

/**
 * Draws the menu, dialog and toast over the app. They are plain views rather than native modals,
 * because iOS cannot open a picker or share sheet while a modal is closing. For the same reason
 * no screen is presented as a native modal: it would cover them.
 */
export function Overlays({ children }: { children: ReactNode }) {
  const menu = useMenuStore((state) => state.menu);
  const dialog = useDialogStore((state) => state.dialogs[0]);
  const toast = useToastStore((state) => state.toast);

  return (
    <>
      <View aria-hidden={Boolean(menu ?? dialog)} collapsable={false} style={styles.app}>
        {children}
      </View>
      <ToastArea>
        <DownloadBars />
        {toast && <ToastBar toast={toast} />}
      </ToastArea>
      {dialog && <DialogCard dialog={dialog} />}
      {menu && !dialog && <ActionMenu menu={menu} />}
      <TapShield after={dialog ?? menu} />
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
