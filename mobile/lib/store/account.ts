import { may, type Endpoint, type School, type User } from '@pondok/core';
import { createContext, use } from 'react';
import { create } from 'zustand';

export interface Account {
  token: string;
  user: User;
  school: School;
}

interface SessionState {
  /** Undefined until the stored session has been read. */
  account: Account | null | undefined;
  /** Set when the server has refused the token. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({ account: undefined, expired: false }));

/** Screens read the account from here, so it is never null while they unmount. */
export const AccountContext = createContext<Account | null>(null);

export function useUser(): User {
  return use(AccountContext)!.user;
}

export function useSchool(): School {
  return use(AccountContext)!.school;
}

/** What a screen offers follows from the roles of the route behind it. */
export function useMay(target: Endpoint): boolean {
  return may(useUser().role, target);
}
