import { isStaffMember } from '@pinweek/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../api/queryClient';
import { refreshQueries } from '../../api/refreshQueries';
import { fetchDepartment } from '../../services/departments';
import { rememberDepartment, rememberedDepartment } from '../../session';
import { useMember } from '../account/useUser';
import { useServerEvent } from '../connection/useServerEvent';
import { useOnActionSettled } from '../queue/useQueue';

const DEPARTMENT = 'department';

/** The user's own department, with each space's size and comment switch. */
export function useDepartment() {
  const member = useMember();
  const { departmentId } = member;
  return useQuery({
    queryKey: [DEPARTMENT, departmentId],
    queryFn: () => fetchDepartment(departmentId),
    // No event tells of a student joining, so staff read the sizes again on each screen that shows them.
    refetchOnMount: isStaffMember(member) ? 'always' : true,
    initialData: () => rememberedDepartment(departmentId),
    initialDataUpdatedAt: 0,
  });
}

export function useLiveDepartment(): void {
  const department = useDepartment().data;
  useEffect(() => {
    if (department) void rememberDepartment(department);
  }, [department]);

  useOnActionSettled((outcome) => {
    if (outcome.kind !== 'department') return;
    queryClient.setQueryData([DEPARTMENT, outcome.department.id], outcome.department);
  });
  useServerEvent('department.changed', () => refreshQueries([DEPARTMENT]));
}
