import type { Email } from '../notifications/mailer.ts';
import type { Language } from '../profiles/attributes.ts';

const TEMPLATES: Record<Language, (code: string, lifetimeMinutes: number) => Omit<Email, 'to'>> = {
  en: (code, lifetimeMinutes) => ({
    subject: `${code} is your Dupla code`,
    text: `Your Dupla sign-in code is ${code}.\n\nIt works once, for ${lifetimeMinutes} minutes. If you didn’t ask for it, you can ignore this email.`,
  }),
  es: (code, lifetimeMinutes) => ({
    subject: `${code} es tu código de Dupla`,
    text: `Tu código para entrar en Dupla es ${code}.\n\nSirve una sola vez y caduca en ${lifetimeMinutes} minutos. Si no lo has pedido, ignora este correo.`,
  }),
  fr: (code, lifetimeMinutes) => ({
    subject: `${code} est ton code Dupla`,
    text: `Ton code de connexion à Dupla est ${code}.\n\nIl ne sert qu’une fois et expire dans ${lifetimeMinutes} minutes. Si tu ne l’as pas demandé, ignore cet e-mail.`,
  }),
};

export function composeCodeEmail(to: string, language: Language, code: string, lifetimeMinutes: number): Email {
  return { to, ...TEMPLATES[language](code, lifetimeMinutes) };
}
