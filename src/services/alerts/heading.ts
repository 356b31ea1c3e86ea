import { formatTime } from '../../utils/format';

/** Every notification names its due time, so that a late one cannot mislead. */
export const alertHeading = (dueAt: number): string =>
  `Exam alert at ${formatTime(dueAt, dueAt)}`;
