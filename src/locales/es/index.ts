import account from './account.json';
import bond from './bond.json';
import chat from './chat.json';
import common from './common.json';
import commute from './commute.json';
import dashboard from './dashboard.json';
import editor from './editor.json';
import inspections from './inspections.json';
import listing from './listing.json';
import media from './media.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import report from './report.json';
import roommates from './roommates.json';
import saved from './saved.json';
import search from './search.json';
import ui from './ui.json';
import verification from './verification.json';

export const es = {
  account,
  bond,
  chat,
  common,
  commute,
  dashboard,
  editor,
  inspections,
  listing,
  media,
  moderation,
  notifications,
  onboarding,
  report,
  roommates,
  saved,
  search,
  ui,
  verification,
};
