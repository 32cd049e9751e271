import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { account } from './strings/account';
import { adaptation } from './strings/adaptation';
import { chat } from './strings/chat';
import { common } from './strings/common';
import { cues } from './strings/cues';
import { dashboard } from './strings/dashboard';
import { guarantee } from './strings/guarantee';
import { health } from './strings/health';
import { home } from './strings/home';
import { legal } from './strings/legal';
import { liveRun } from './strings/live-run';
import { paywall } from './strings/paywall';
import { plan } from './strings/plan';
import { planCreation } from './strings/plan-creation';
import { profile } from './strings/profile';
import { quiz } from './strings/quiz';
import { reminders } from './strings/reminders';
import { runs } from './strings/runs';
import { support } from './strings/support';
import { sync } from './strings/sync';
import { workout } from './strings/workout';
import { workoutText } from './strings/workout-text';

const translation = {
  account,
  adaptation,
  chat,
  common,
  cues,
  dashboard,
  guarantee,
  health,
  home,
  legal,
  liveRun,
  paywall,
  plan,
  planCreation,
  profile,
  quiz,
  reminders,
  runs,
  support,
  sync,
  workout,
  workoutText,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

// Hermes has no Intl.PluralRules, so a plural whose count can be 0 needs a `_zero` key.
void i18n.use(initReactI18next).init({
  lng: 'pt-BR',
  resources: { 'pt-BR': { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** For code outside React, such as the location task. Components call `useTranslation`. */
export const t = i18n.t;
