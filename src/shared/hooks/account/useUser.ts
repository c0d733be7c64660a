import type { User } from '@pinweek/contract';
import { createContext, use } from 'react';

/** A context rather than the store, so that a screen keeps its user until it unmounts at sign-out. */
export const UserContext = createContext<User | null>(null);

/** For screens behind sign-in. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('This screen needs a signed-in user.');
  return user;
}

export function hasProfile(user: User): boolean {
  return user.displayName !== null && user.role !== null;
}

export type DepartmentUser = User & { departmentId: string; departmentName: string };

export function isInDepartment(user: User): user is DepartmentUser {
  return user.departmentId !== null;
}

/** For screens that only a department's members reach. */
export function useMember(): DepartmentUser {
  const user = useUser();
  if (!isInDepartment(user)) throw new Error('This screen needs a member of a department.');
  return user;
}
