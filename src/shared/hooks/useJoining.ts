import type { Space, SpaceCode } from '@pinweek/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import {
  fetchJoinCodes,
  joinDepartment,
  previewJoin,
  regenerateJoinCode,
} from '../services/joining';
import { useUserMutation } from './useAccount';
import { useServerEvent } from './useServerEvent';
import { useMember } from './useUser';

const codesKey = (departmentId: string) => ['joinCodes', departmentId];

export function useJoinCodes() {
  const { departmentId } = useMember();
  const codes = useQuery({
    queryKey: codesKey(departmentId),
    queryFn: () => fetchJoinCodes(departmentId),
    // No event tells of a student joining, so the member counts are read again at each visit.
    staleTime: 0,
  });
  useServerEvent('department.changed', () => codes.refetch());
  return codes;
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
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

export function usePreviewJoin() {
  return useMutation({ mutationFn: previewJoin });
}

export function useJoinDepartment() {
  return useUserMutation(joinDepartment);
}
