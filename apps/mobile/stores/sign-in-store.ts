import { create } from 'zustand';

interface SignInState {
  /** The address of a session that has yet to enter its code. The app treats it as signed out. */
  unverifiedEmail: string | null;
  /** The `authTime` of the verified session. It changes when the same user signs in again. */
  authTime: string | null;
  /** True from the server's ending of a session until the next sign-in. */
  hasSessionEnded: boolean;
}

export const useSignInStore = create<SignInState>()(() => ({
  unverifiedEmail: null,
  authTime: null,
  hasSessionEnded: false,
}));
