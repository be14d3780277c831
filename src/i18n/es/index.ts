import auth from './auth.json';
import calendar from './calendar.json';
import chat from './chat.json';
import common from './common.json';
import events from './events.json';
import filters from './filters.json';
import history from './history.json';
import invites from './invites.json';
import legal from './legal.json';
import onboarding from './onboarding.json';
import partners from './partners.json';
import paywall from './paywall.json';
import player from './player.json';
import portal from './portal.json';
import profile from './profile.json';
import resolution from './resolution.json';
import results from './results.json';
import safety from './safety.json';
import today from './today.json';
import ui from './ui.json';

export const es = {
  common,
  ui,
  player,
  auth,
  onboarding,
  today,
  partners,
  filters,
  resolution,
  invites,
  safety,
  calendar,
  chat,
  results,
  history,
  paywall,
  portal,
  events,
  profile,
  legal,
};
