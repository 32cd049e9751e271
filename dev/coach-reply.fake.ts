import { type CoachOutput, CONTEXT_PREFIX } from '@/backend/chat/coach-prompt';
import type { ModelMessage } from '@/backend/services/model-client';
import { addDays } from '@/lib/domain/calendar';
import { normalizeText } from '@/lib/domain/chat/emergency';
import { formatDuration, formatKm } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import { sumBy } from '@/lib/domain/math';
import { type CoachContext, coachContextSchema, type ContextWorkout } from '@/types/chat';
import type { CalendarDate } from '@/types/primitives';

import { FALLBACK_ANSWER, GENERAL_ANSWERS, PAIN_ANSWER } from './coach-answers.fake';

/** `text` is normalized, so the patterns spell "corrida" as "corida". */
interface Question extends CoachContext {
  text: string;
}
type Answer = string | Pick<CoachOutput, 'reply' | 'proposal'>;

const WORKOUT_NAMES: Record<ContextWorkout['type'], string> = {
  easy: 'a rodagem leve',
  long: 'o longão',
  intervals: 'o treino de tiros',
  fartlek: 'o fartlek',
  rest: 'o descanso',
};
const WORKOUT_PATTERNS: Record<ContextWorkout['type'], RegExp> = {
  easy: /rodagem/,
  long: /longao/,
  intervals: /\btiros?\b/,
  fartlek: /fartlek/,
  rest: /descanso/,
};
const NO_WORKOUT_ANSWER = 'Não vejo nenhum treino pela frente. Crie um plano e eu acompanho você.';

function describeDay(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'hoje';
  return date === addDays(today, 1) ? 'amanhã' : formatDate(date, 'weekday');
}

function describeWorkout({ type, isRace, date }: ContextWorkout, today: CalendarDate): string {
  return `${isRace ? 'a prova' : WORKOUT_NAMES[type]} de ${describeDay(date, today)}`;
}

function mentionsDay(text: string, date: CalendarDate, today: CalendarDate): boolean {
  const names = [describeDay(date, today), formatDate(date, 'weekday')];
  return names.some((name) => text.includes(normalizeText(name)));
}

/** The upcoming workout that the question names by type or by day, else the next one. */
function findWorkout({ text, plan, today }: Question): ContextWorkout | undefined {
  const [subject = ''] = text.split(/ (?:para|pra|pro) /);
  const upcoming = plan?.workouts.filter(({ status }) => status === 'planned') ?? [];
  return (
    upcoming.find(({ type }) => WORKOUT_PATTERNS[type].test(subject)) ??
    upcoming.find(({ date }) => mentionsDay(subject, date, today)) ??
    upcoming[0]
  );
}

function proposeSkip(workout: ContextWorkout, { today }: Question): Answer {
  return {
    reply: `Tudo bem pular ${describeWorkout(workout, today)}: um treino a menos não muda o resultado. Só não tente compensar no seguinte.`,
    proposal: { kind: 'skip', workoutId: workout.id, date: null, reason: 'Preciso descansar' },
  };
}

function proposeEasing(workout: ContextWorkout, question: Question): Answer {
  if (!workout.canEase) return proposeSkip(workout, question);
  return {
    reply: `Vale tirar o pé. Posso deixar ${describeWorkout(workout, question.today)} mais leve: você mantém a rotina e se recupera melhor.`,
    proposal: { kind: 'ease', workoutId: workout.id, date: null, reason: null },
  };
}

function proposeMove(workout: ContextWorkout, question: Question): Answer {
  const { text, today } = question;
  const [, destination = ''] = text.split(/ (?:para|pra|pro) /);
  const date =
    workout.safeMoveDates.find((other) => mentionsDay(destination, other, today)) ??
    workout.safeMoveDates.find((other) => other > workout.date);
  if (date === undefined) return proposeEasing(workout, question);
  return {
    reply: `Melhor não forçar. Dá para passar ${describeWorkout(workout, today)} para ${describeDay(date, today)}: o dia está livre e sobra descanso entre os treinos fortes.`,
    proposal: { kind: 'move', workoutId: workout.id, date, reason: null },
  };
}

function describeNextWorkout(workout: ContextWorkout, { today }: Question): Answer {
  const intensity = workout.targetPace
    ? `Na parte principal, fique em ${workout.targetPace} /km.`
    : 'Vá em um ritmo em que dê para conversar.';
  const size = `${formatKm(workout.distanceM, 1)} km, cerca de ${Math.round(workout.durationS / 60)} min`;
  return `Vem aí ${describeWorkout(workout, today)}: ${size}. ${intensity}`;
}

function describeWeek({ recentRuns, today, plan }: Question): Answer {
  const runs = recentRuns.filter(({ date }) => date > addDays(today, -7));
  if (runs.length === 0) return 'Ainda não há corridas nos últimos 7 dias. Recomece com calma.';
  const runCount = runs.length === 1 ? '1 corrida' : `${runs.length} corridas`;
  const distanceM = sumBy(runs, (run) => run.distanceM);
  const hasMissed = plan?.workouts.some(({ status }) => status === 'missed');
  const advice = hasMissed
    ? 'Ficou treino para trás, mas não precisa compensar: siga o plano de onde ele está.'
    : 'Nenhum treino ficou para trás. É essa constância que dá resultado.';
  return `Nos últimos 7 dias você fez ${runCount} e somou ${formatKm(distanceM, 1)} km. ${advice}`;
}

function describeLastRun({ recentRuns: [run] }: Question): Answer {
  if (!run) return 'Você ainda não registrou nenhuma corrida. Depois da primeira, eu comento.';
  const effort = run.rpe === null ? '' : ` O esforço foi ${run.rpe} de 10.`;
  return `Sua última corrida foi em ${formatDate(run.date, 'dayFullMonth')}: ${formatKm(run.distanceM)} km a ${run.pace} /km.${effort}`;
}

function describeRace({ plan }: Question): Answer {
  const race = plan?.workouts.find(({ isRace }) => isRace);
  if (!plan || !race) return 'Seu plano não tem prova marcada. O foco agora é ganhar base.';
  const prediction = plan.prediction
    ? ` A previsão é fechar entre ${formatDuration(plan.prediction.minS)} e ${formatDuration(plan.prediction.maxS)}.`
    : '';
  return `Sua prova é em ${formatDate(race.date, 'dayFullMonth')}.${prediction} Largue com calma e deixe para acelerar no último quarto.`;
}

function withWorkout(
  answer: (workout: ContextWorkout, question: Question) => Answer,
): (question: Question) => Answer {
  return (question) => {
    const workout = findWorkout(question);
    return workout ? answer(workout, question) : NO_WORKOUT_ANSWER;
  };
}

/** The first match answers. */
const TOPICS: [RegExp, (question: Question) => Answer][] = [
  [/\b(dor|dores|doi|doendo|machuquei|lesao|torci)\b/, () => PAIN_ANSWER],
  [/\b(pul[aoe]r?|cancel\w+|grip\w+|febre|doente)\b/, withWorkout(proposeSkip)],
  [/\b(alivi\w+|mais leve|pesad[oa]s?|cansa\w+|exaust\w+)\b/, withWorkout(proposeEasing)],
  [/\b(mov\w+|mud\w+|troc\w+|adia\w*|remarc\w+|dormi|nao (poso|vou))\b/, withWorkout(proposeMove)],
  ...GENERAL_ANSWERS.map(([pattern, answer]): [RegExp, () => Answer] => [pattern, () => answer]),
  [/\b(semana|progreso|evolu\w+)\b/, describeWeek],
  [/\b(ultima corida|ultimo treino|ontem)\b/, describeLastRun],
  [/\b(prova|previsao|meta)\b/, describeRace],
  [/\b(proximo|hoje|amanha|treino|ritmo|pace|longao|tiros)\b/, withWorkout(describeNextWorkout)],
];

/** Answers common questions by keyword, from the context in the prompt. It is not a model. */
export function createFakeCoachReply(messages: readonly ModelMessage[]): CoachOutput {
  const contextLine = messages[0]?.content.split('\n').at(-1) ?? '';
  const context = coachContextSchema.parse(JSON.parse(contextLine.slice(CONTEXT_PREFIX.length)));
  const text = normalizeText(messages.at(-1)?.content ?? '');
  const topic = TOPICS.find(([pattern]) => pattern.test(text));
  const answer = topic?.[1]({ ...context, text }) ?? FALLBACK_ANSWER;
  return {
    isEmergency: false,
    ...(typeof answer === 'string' ? { reply: answer, proposal: null } : answer),
  };
}
