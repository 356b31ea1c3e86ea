import type { ReactElement } from 'react';
import { Group } from '../../components/Group/Group';
import { ValueRow } from '../../components/Group/ValueRow';
import { MILESTONES } from '../../constants/milestones';
import { useNow, useTimeFormat } from '../../hooks/useNow';
import {
  effectiveSec,
  elapsedSec,
  extraSec,
  openPauseMs,
  shownEndAt,
  wholeSecond,
} from '../../timing/formulas';
import { isSwitchedOn } from '../../timing/milestones';
import type { Milestone, Session } from '../../types/session';
import { formatClock, formatDuration } from '../../utils/format';

const STATE_NAMES = { pending: 'Pending', fired: 'Fired', skipped: 'Skipped' };

/** A session's times and milestones, to the second. */
export function Timeline({ session }: { session: Session }): ReactElement {
  const time = useTimeFormat('HH:mm:ss');
  const now = useNow(wholeSecond);
  const end = shownEndAt(session, now);

  function describe({ kind, state, dueAt }: Milestone): string {
    const slide = state === 'pending' ? openPauseMs(session, now) : 0;
    const when = dueAt !== null && state !== 'skipped' && time(dueAt + slide);
    return [!isSwitchedOn(session, kind) && 'Off', STATE_NAMES[state], when]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <Group heading="Times">
        <ValueRow
          name="Started"
          value={
            session.startedAt === null ? 'Not yet' : time(session.startedAt)
          }
        />
        <ValueRow
          name="Base duration"
          value={formatDuration(session.baseDurationSec)}
        />
        <ValueRow name="Extra time" value={formatDuration(extraSec(session))} />
        <ValueRow
          name="Effective duration"
          testID="effective-duration"
          value={formatDuration(effectiveSec(session))}
        />
        <ValueRow
          name="Elapsed"
          testID="detail-elapsed"
          value={formatClock(elapsedSec(session, now))}
        />
        <ValueRow
          name={session.status === 'finished' ? 'Ended' : 'Ends'}
          testID="detail-end"
          value={end === null ? '–' : time(end)}
        />
      </Group>
      <Group heading="Milestones">
        {session.milestones.map(each => (
          <ValueRow
            key={each.id}
            name={MILESTONES[each.kind].name}
            testID={`milestone-${each.kind}`}
            value={describe(each)}
          />
        ))}
      </Group>
    </>
  );
}
