// Alert windows as they are being edited.

import {
  WINDOW_PROBLEMS,
  windowDraftSchema,
  type WindowDraft,
} from '@spanlight/shared';

type WindowProblem = keyof typeof WINDOW_PROBLEMS;

function onWeekdays(start: string, end: string): WindowDraft {
  return windowDraftSchema.parse({ days: [1, 2, 3, 4, 5], start, end });
}

/** The windows that one tap adds. */
export const STARTERS = [
  { name: 'mornings', draft: onWeekdays('07:00', '09:30') },
  { name: 'evenings', draft: onWeekdays('16:00', '18:30') },
  { name: 'other', draft: onWeekdays('12:00', '13:00') },
] as const;

/** Judged by the same schema as on the server. */
export function problemsOf(
  draft: WindowDraft
): Partial<Record<PropertyKey, WindowProblem>> {
  const issues = windowDraftSchema.safeParse(draft).error?.issues ?? [];
  const problems = Object.keys(WINDOW_PROBLEMS) as WindowProblem[];
  return Object.fromEntries(
    issues.map(({ path, message }) => [
      path[0],
      problems.find(problem => WINDOW_PROBLEMS[problem] === message),
    ])
  );
}
