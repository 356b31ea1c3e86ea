// What should be true, worked out as a stopwatch would: time used so far, against time allowed.
// It shares no code with the app. An exam is never changed in place.
const MINUTE = 60_000;
const ALERTS = [
  ['m30', 30 * MINUTE, 'alert30', 'thirty minutes remaining'],
  ['m5', 5 * MINUTE, 'alert5', 'five minutes remaining'],
  ['end', 0, 'alertEnd', 'time is up'],
];

const second = now => now - (now % 1000);
const isActive = exam => ['running', 'paused'].includes(exam.status);

function allowed({ baseDurationSec, extraMode, extraCustomMin }) {
  const minutes = baseDurationSec / 60;
  const extra = {
    none: 0,
    pct25: Math.floor((minutes + 2) / 4),
    pct50: Math.floor((minutes + 1) / 2),
    custom: extraCustomMin,
  };
  return (minutes + extra[extraMode]) * MINUTE;
}

const used = (exam, now) =>
  exam.banked + (exam.status === 'running' ? second(now) - exam.since : 0);

export const leftMs = (exam, now) =>
  exam.status === 'finished' ? 0 : allowed(exam) - used(exam, now);

export const newExam = (id, plan) => ({
  ...plan,
  id,
  status: 'ready',
  banked: 0,
});

const finish = exam =>
  isActive(exam) ? { ...exam, status: 'finished' } : exam;

export const runOut = (exam, now) =>
  leftMs(exam, now) <= 0 ? finish(exam) : exam;

const runFrom = status => (exam, now) =>
  exam.status === status
    ? { ...exam, status: 'running', since: second(now) }
    : exam;

export const MOVES = {
  start: runFrom('ready'),
  resume: runFrom('paused'),
  pause: (exam, now) =>
    exam.status === 'running'
      ? { ...exam, status: 'paused', banked: used(exam, now) }
      : exam,
  finish,
  setExtra: (exam, now, extra) =>
    exam.status === 'finished' ? exam : runOut({ ...exam, ...extra }, now),
};

/** The switched-on alerts that running exams have yet to reach, soonest first. */
export const alertsAhead = (exams, now) =>
  exams
    .filter(exam => exam.status === 'running')
    .flatMap(exam =>
      ALERTS.filter(([, ms, on]) => exam[on] && allowed(exam) > ms).map(
        ([kind, ms, , words]) => ({
          id: `${exam.id}:${kind}`,
          dueAt: second(now) + leftMs(exam, now) - ms,
          phrase: `${exam.title}, ${words}`,
        }),
      ),
    )
    .filter(alert => alert.dueAt > now)
    .sort((a, b) => a.dueAt - b.dueAt);
