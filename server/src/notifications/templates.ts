import type { Language } from '../profiles/attributes.ts';
import type { Notification } from './queue.ts';

interface NotificationText {
  title: string;
  body: string;
}

type ScheduledType = Exclude<Notification['type'], 'daily_suggestions' | 'chat_message'>;

interface Templates extends Record<ScheduledType, (name: string, schedule: string) => NotificationText> {
  /** The locale that formats dates. */
  locale: string;
  deletedPartnerName: string;
  emailFooter: string;
  daily_suggestions: NotificationText;
}

/** `name` is the partner's first name or the event's title, and `schedule` holds the time and the club. */
export const TEMPLATES: Record<Language, Templates> = {
  en: {
    locale: 'en-GB',
    deletedPartnerName: 'your partner',
    emailFooter: 'You can turn these emails off in Dupla, under Profile.',
    daily_suggestions: { title: 'Today’s partners are ready', body: 'See who fits your game and send an invite.' },
    invite_received: (name, schedule) => ({
      title: `${name} invited you to play`,
      body: `${schedule}. Open Dupla to answer before the invite expires.`,
    }),
    invite_accepted: (name, schedule) => ({
      title: `${name} accepted your invite`,
      body: `${schedule}. Your chat is open, so you can agree who books the court.`,
    }),
    invite_declined: (name, schedule) => ({
      title: `${name} can’t play this time`,
      body: `${schedule}. Open Dupla to invite someone else.`,
    }),
    invite_cancelled: (name, schedule) => ({
      title: `Your match with ${name} is cancelled`,
      body: `${schedule}. Open Dupla to find another partner.`,
    }),
    event_cancelled: (name, schedule) => ({
      title: `“${name}” is cancelled`,
      body: `${schedule}. The club has cancelled this event.`,
    }),
    event_rescheduled: (name, schedule) => ({
      title: `“${name}” has a new time`,
      body: `${schedule}. You’re still signed up. If it no longer suits you, withdraw in Dupla.`,
    }),
  },
  es: {
    locale: 'es',
    deletedPartnerName: 'tu pareja',
    emailFooter: 'Puedes desactivar estos correos en Dupla, desde tu perfil.',
    daily_suggestions: {
      title: 'Tus parejas de hoy están listas',
      body: 'Mira quién encaja con tu juego y envía una invitación.',
    },
    invite_received: (name, schedule) => ({
      title: `${name} te invita a jugar`,
      body: `${schedule}. Abre Dupla para responder antes de que caduque la invitación.`,
    }),
    invite_accepted: (name, schedule) => ({
      title: `${name} ha aceptado tu invitación`,
      body: `${schedule}. Ya podéis hablar por el chat y decidir quién reserva la pista.`,
    }),
    invite_declined: (name, schedule) => ({
      title: `${name} no puede jugar esta vez`,
      body: `${schedule}. Abre Dupla para invitar a otra persona.`,
    }),
    invite_cancelled: (name, schedule) => ({
      title: `Tu partido con ${name} se ha cancelado`,
      body: `${schedule}. Abre Dupla para encontrar otra pareja.`,
    }),
    event_cancelled: (name, schedule) => ({
      title: `«${name}» se ha cancelado`,
      body: `${schedule}. El club ha cancelado este evento.`,
    }),
    event_rescheduled: (name, schedule) => ({
      title: `«${name}» cambia de horario`,
      body: `${schedule}. Mantienes tu plaza. Si ya no te viene bien, date de baja en Dupla.`,
    }),
  },
  fr: {
    locale: 'fr',
    deletedPartnerName: 'ton binôme',
    emailFooter: 'Tu peux désactiver ces e-mails dans Dupla, depuis ton profil.',
    daily_suggestions: {
      title: 'Tes partenaires du jour sont là',
      body: 'Découvre qui complète ton jeu et envoie une invitation.',
    },
    invite_received: (name, schedule) => ({
      title: `${name} t’invite à jouer`,
      body: `${schedule}. Ouvre Dupla pour répondre avant que l’invitation expire.`,
    }),
    invite_accepted: (name, schedule) => ({
      title: `${name} a accepté ton invitation`,
      body: `${schedule}. Le chat est ouvert : décidez qui réserve la piste.`,
    }),
    invite_declined: (name, schedule) => ({
      title: `${name} ne peut pas jouer cette fois`,
      body: `${schedule}. Ouvre Dupla pour inviter quelqu’un d’autre.`,
    }),
    invite_cancelled: (name, schedule) => ({
      title: `Ton match avec ${name} est annulé`,
      body: `${schedule}. Ouvre Dupla pour trouver un autre partenaire.`,
    }),
    event_cancelled: (name, schedule) => ({
      title: `« ${name} » est annulé`,
      body: `${schedule}. Le club a annulé cet événement.`,
    }),
    event_rescheduled: (name, schedule) => ({
      title: `« ${name} » change d’horaire`,
      body: `${schedule}. Tu gardes ta place. Si cela ne te convient plus, désinscris-toi dans Dupla.`,
    }),
  },
};
