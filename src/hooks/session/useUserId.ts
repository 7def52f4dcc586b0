import { createContext, use } from 'react';

export const UserIdContext = createContext<string | null>(null);

/** The signed-in user's id, for screens that exist only while someone is signed in. */
export function useUserId(): string {
  const userId = use(UserIdContext);
  if (userId === null) throw new Error('useUserId requires a signed-in user');
  return userId;
}
