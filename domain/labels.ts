import type { ProgressState, Role, SectionType } from './documents';

export const SECTION_TYPE_LABELS: Record<SectionType, string> = {
  troop: 'Troop',
  pack: 'Pack',
  crew: 'Crew',
};

/** What each section type calls a patrol. */
export const PATROL_LABELS: Record<SectionType, string> = {
  troop: 'Patrol',
  pack: 'Six',
  crew: 'Team',
};

export const ROLE_LABELS: Record<Role, string> = {
  coordinator: 'Coordinator',
  leader: 'Leader',
  youth: 'Youth',
};

export const PROGRESS_STATE_LABELS: Record<ProgressState, string> = {
  not_started: 'Not started',
  in_progress: 'In progress',
  done: 'Done',
};
