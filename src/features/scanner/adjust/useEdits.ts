import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { ReadyPage } from '../../../store/scan';
import { showErrorToast } from '../../../store/toast';
import type { PageEdits } from '../imaging/drawPage';
import { confirmDiscardingEdits } from '../questions';
import { findScanPage } from '../scan/pages';
import { saveEdits } from '../scan/processing';

/** A page's edits while they are tried out. Keeping them closes the screen; leaving asks first. */
export function useEdits(page: ReadyPage) {
  const navigation = useNavigation();
  const [edits, setEdits] = useState<PageEdits>(page.edits);
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => saveEdits(page, edits),
    onError: showErrorToast,
  });

  usePreventRemove(!isSuccess && !shallow(edits, page.edits), async ({ data }) => {
    if (isPending) return;
    const wasRetaken = !findScanPage(page.id);
    if (wasRetaken || (await confirmDiscardingEdits())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return {
    edits,
    change: (change: Partial<PageEdits>) => setEdits((before) => ({ ...before, ...change })),
    keep: () => mutate(),
    isSaving: isPending,
  };
}
