import type { Language } from '@/lib/languages';

import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export type Namespace = keyof typeof en;

/** The annotation makes a key that is missing from a translation a type error. */
export const resources: Record<Language, typeof en> = { en, es, fr };

export const NAMESPACES = Object.keys(en) as Namespace[];
