import { common } from './common';
import { onboarding } from './onboarding';
import { caseDetails } from './caseDetails';
import { home } from './home';
import { dates } from './dates';
import { defenses } from './defenses';
import { help } from './help';
import { guidance } from './guidance';
import { settings } from './settings';
import { lock } from './lock';
import { startup } from './startup';
import { backup } from './backup';
import { evidence } from './evidence';
import { rent } from './rent';
import { packet } from './packet';

export const en = {
  common,
  onboarding,
  caseDetails,
  home,
  dates,
  defenses,
  help,
  guidance,
  settings,
  lock,
  startup,
  backup,
  evidence,
  rent,
  packet,
};
