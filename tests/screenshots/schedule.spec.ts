import { createTemplatePlan } from '@/lib/domain/plan/template-plan';

import { expect, test } from '../support/browser';
import { createEntitlement } from '../support/premium';
import { createProfile, USER_ID } from '../support/records';
import { createRatedRunPair, createRunOn, createSchedule } from '../support/schedule';

function tapButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function scrollTo(page, text) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

function createGeneratedPlan(answers, startDate = '2027-01-12') {
  const profile = createProfile(answers);
  const createdAt = '2027-01-12T09:00:00.000Z';
  const { plan, workouts } = createTemplatePlan({
    profile,
    startDate,
    planId: 'plan-1',
    userId: USER_ID,
    createdAt,
  });
  return { profile, plan: { ...plan, status: 'active', acceptedAt: createdAt }, workout: workouts };
}

test('a free runner in week 3', async ({ page, app }) => {
  await app.open({ persona: 'free' });
  await app.capture('home-today');
  await tapButton(page, 'Próxima semana');
  await app.capture('home-next-week');
  await app.navigate('/plan');
  await app.capture('plan');
  await scrollTo(page, 'Semana 2');
  await app.capture('plan-weeks');
  await scrollTo(page, 'Quando a rotina muda');
  await app.capture('plan-options');
});

test('Workout Detail, Move and Skip', async ({ page, app }) => {
  await app.open({ records: createSchedule(), now: '2027-01-13T10:00:00Z' });
  await app.capture('home-rest-day');
  await scrollTo(page, 'ficou para trás');
  await app.capture('home-missed');
  await app.navigate('/workout/intervals-1');
  await app.capture('workout');
  await scrollTo(page, 'Repita 5 vezes');
  await app.capture('workout-segments');
  await tapButton(page, 'Entenda o treino');
  await scrollTo(page, 'Entenda o treino');
  await app.capture('workout-glossary');
  await tapButton(page, 'Mover');
  await page.getByRole('radio', { name: 'sábado, 16' }).last().click();
  await app.capture('workout-move');
  await tapButton(page, 'Fechar');
  await tapButton(page, 'Pular');
  await page.getByRole('radio', { name: 'Viagem' }).click();
  await app.capture('workout-skip');
  await tapButton(page, 'Pular treino');
  await expect(page.getByText('Motivo: Viagem')).toBeVisible();
  await scrollTo(page, 'Tiros são');
  await app.capture('workout-skipped');
  await app.navigate('/workout/easy-1');
  await app.capture('workout-missed');
  await app.navigate('/workout/unknown');
  await app.capture('workout-not-found');
});

test('the pause', async ({ page, app }) => {
  await app.open({ records: createSchedule(), url: '/plan-pause' });
  await page.getByRole('checkbox', { name: 'terça, 19 de jan.' }).click();
  await app.capture('plan-pause');
  await scrollTo(page, 'O que muda');
  await app.capture('plan-pause-effects');
  await tapButton(page, 'Pausar por 8 dias');
  await expect(page.getByRole('button', { name: 'Retomar hoje' })).toBeVisible();
  await app.capture('home-paused');
  await app.navigate('/workout/intervals-2');
  await app.capture('workout-eased-return');
});

test('the free suggestion', async ({ app }) => {
  await app.open({
    records: createSchedule({ run: createRatedRunPair({ rpe: 9 }) }),
    now: '2027-01-12T21:00:00Z',
  });
  await app.capture('home-fatigue');
  await app.navigate('/workout/easy-1');
  await app.capture('workout-done');
});

test('the Premium step and the pain card', async ({ page, app }) => {
  const run = createRatedRunPair({ rpe: 9, painAreas: ['knee', 'achilles'] });
  await app.open({
    records: createSchedule({ run, entitlement: createEntitlement() }),
    now: '2027-01-14T10:00:00Z',
  });
  await app.capture('home-pain');
  await page.getByRole('button', { name: 'Dispensar aviso' }).first().click();
  await expect(page.getByText('Dor repetida')).toBeHidden();
  await app.capture('home-intensity');
  await tapButton(page, 'Ver o ajuste');
  await app.capture('workout-adjusted');
  await tapButton(page, /^Desfazer: /);
  await app.capture('workout-undo-adjustment');
});

test('a long absence and an edited profile', async ({ page, app }) => {
  const profile = createProfile({ sessionMinutes: 30, updatedAt: '2027-01-19T10:00:00.000Z' });
  await app.open({ records: { ...createSchedule(), profile }, now: '2027-01-21T10:00:00Z' });
  await app.capture('home-absence');
  await scrollTo(page, 'Seu perfil mudou');
  await app.capture('home-profile-edited');
});

test('an injured beginner with a long name', async ({ page, app }) => {
  const user = {
    id: USER_ID,
    authId: USER_ID,
    displayName: 'Maria Aparecida dos Santos Albuquerque',
    createdAt: '2027-01-12T09:00:00.000Z',
    locale: 'pt-BR',
  };
  const records = createGeneratedPlan({ level: 'never', goal: '5k', injuries: ['knee'] });
  await app.open({ records: { ...records, user }, settings: { isOffline: true } });
  await app.capture('home-injury');
  await tapButton(page, /Treino de hoje/i);
  await app.capture('workout-beginner');
});

test('before the start', async ({ app }) => {
  await app.open({ records: createGeneratedPlan({ raceDate: '2027-03-21' }, '2027-01-25') });
  await app.capture('home-before-start');
});

test('race day', async ({ page, app }) => {
  const run = [createRunOn('2027-03-04', { workoutId: 'intervals-8' })];
  await app.open({ records: createSchedule({ run }), now: '2027-03-07T09:00:00Z' });
  await app.capture('home-race-day');
  await tapButton(page, /Dia de prova/i);
  await app.capture('workout-race');
});

test('the end of the plan', async ({ page, app }) => {
  const schedule = createSchedule();
  const run = schedule.workout.slice(2).map(({ id, date, targetDistanceM }) =>
    createRunOn(date, {
      workoutId: id,
      distanceM: targetDistanceM,
      movingTimeS: Math.round(targetDistanceM * 0.3652),
    }),
  );
  await app.open({ records: { ...schedule, run }, now: '2027-03-07T15:00:00Z' });
  await app.capture('home-finished');
  await tapButton(page, 'Ver meu resultado');
  await app.capture('plan-completion');
});

test('no plan', async ({ app }) => {
  await app.open({ records: { profile: createProfile() } });
  await app.capture('home-no-plan');
});

test('a draft', async ({ app }) => {
  const records = createGeneratedPlan();
  await app.open({
    records: { ...records, plan: { ...records.plan, status: 'draft', acceptedAt: null } },
  });
  await app.capture('home-draft');
});
