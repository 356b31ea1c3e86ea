export const LIMITS = {
  /** Running and paused together. At three alerts each, this stays under iOS's cap of 64. */
  activeSessions: 20,
  minDurationSec: 60,
  maxDurationSec: 43_200,
  extraMinutes: 600,
  details: 20,
  /** The rest count characters. `name` covers title, paper code, room and group. */
  name: 60,
  detailLabel: 30,
  detailValue: 120,
  phrase: 200,
} as const;
