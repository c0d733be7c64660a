import type { Space, SpaceCode } from '@pinweek/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from '../../api/queryClient';
import { refreshQueries } from '../../api/refreshQueries';
import {
  fetchJoinCodes,
  joinDepartment,
  leaveDepartment,
  previewJoin,
  regenerateJoinCode,
} from '../../services/joining';
import { useUserMutation } from '../account/useAccount';
import { useMember } from '../account/useUser';
import { useServerEvent } from '../connection/useServerEvent';

const codesKey = (departmentId: string) => ['joinCodes', departmentId];

export function useJoinCodes() {
  const { departmentId } = useMember();
  const queryKey = codesKey(departmentId);
  useServerEvent('department.changed', () => refreshQueries(queryKey));

  return useQuery({
    queryKey,
    queryFn: () => fetchJoinCodes(departmentId),
    // No event tells of a student joining, so the member counts are read again at each visit.
    staleTime: 0,
  });
}

export function useRegenerateCode() {
  const { departmentId } = useMember();
  const queryKey = codesKey(departmentId);

  return useMutation({
    mutationFn: (space: Space) => regenerateJoinCode(departmentId, space),
    onSuccess: (fresh) =>
      queryClient.setQueryData<SpaceCode[]>(queryKey, (codes) =>
        codes?.map((old) => (old.space === fresh.space ? fresh : old)),
      ),
    // The code may have changed even though the reply was lost.
    onSettled: () => void refreshQueries(queryKey),
  });
}

export function usePreviewJoin() {
  return useMutation({ mutationFn: previewJoin });
}

export function useJoinDepartment() {
  return useUserMutation(joinDepartment);
}

export function useLeaveDepartment() {
  return useUserMutation(leaveDepartment);
}
