import { useQuery } from '@tanstack/react-query';
import { fetchDepartment } from '../services/departments';
import { queryClient } from '../api/queryClient';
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
  useServerEvent('department.changed', () =>
    queryClient.invalidateQueries({ queryKey: [DEPARTMENT] }),
  );
}
