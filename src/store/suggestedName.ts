import { create } from 'zustand';

/** The given name that Apple disclosed at sign-in, which onboarding offers as the display name. */
export const useSuggestedNameStore = create<{ suggestedName: string }>(() => ({ suggestedName: '' }));
