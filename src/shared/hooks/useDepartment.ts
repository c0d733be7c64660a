import { useQuery } from '@tanstack/react-query';
import { fetchDepartment } from '../services/departments';
import { queryClient } from '../api/queryClient';
import { refreshQueries } from '../api/refreshQueries';
import { useOnActionSettled } from './useQueue';
import { useServerEvent } from './useServerEvent';
import { useMember } from './useUser';

const DEPARTMENT = 'department';

/** The user's own department, with each space's size and comment switch. */
export function useDepartment() {
  const { departmentId } = useMember();
  return useQuery({
    queryKey: [DEPARTMENT, departmentId],
    queryFn: () => fetchDepartment(departmentId),
  });
}

export function useLiveDepartment(): void {
  useOnActionSettled((outcome) => {
    if (outcome.kind !== 'department') return;
    queryClient.setQueryData([DEPARTMENT, outcome.department.id], outcome.department);
  });
  useServerEvent('department.changed', () => refreshQueries([DEPARTMENT]));
}
