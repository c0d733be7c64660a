import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Picture } from '../../../store/scan';
import type { PageEdits } from '../imaging/drawPage';
import { jpegUri } from '../scan/jpegUri';
import { renderPhoto } from '../scan/processing';

const SCREEN_LIMITS = { longestSide: 1000 };

export function useEditedUri(photo: Picture, edits: PageEdits) {
  return useQuery({
    queryKey: ['editedPage', photo, edits],
    queryFn: () => renderPhoto(photo, edits, SCREEN_LIMITS).then(({ jpeg }) => jpegUri(jpeg)),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
}
