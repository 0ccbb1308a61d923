import type { RankDraft } from '@/domain/commands/edit-catalog';

export const CREW_CATALOG: readonly RankDraft[] = [
  {
    name: 'Wayfarer',
    requirementTitles: [
      'Attend four crew meetings',
      'Discuss what the promise means',
      'Choose a mentor',
      'Set three personal goals',
      'Join a crew weekend',
      'Refresh your first aid',
      'Learn the safeguarding rules',
      'Give five hours of service',
    ],
  },
  {
    name: 'Companion',
    requirementTitles: [
      'Plan a crew evening',
      'Hike for two days',
      'Cook for the crew on a budget',
      'Try a new outdoor sport',
      'Earn a first aid certificate',
      'Help a pack or troop for a term',
      'Join a conservation day',
      'Lead a discussion on an issue',
    ],
  },
  {
    name: 'Navigator',
    requirementTitles: [
      'Hold a crew role for six months',
      'Lead a three-day expedition',
      'Write a trip risk assessment',
      'Manage an event budget',
      'Run a skills workshop',
      'Organize a fundraiser',
      'Work with a crew abroad',
      'Give thirty hours of service',
      'Review your personal goals',
    ],
  },
  {
    name: 'Trailblazer',
    requirementTitles: [
      'Design a community project',
      'Recruit and lead its team',
      "Present the project's results",
      'Complete a week-long journey',
      'Take a leadership course',
      'Mentor a new crew member',
      'Represent the crew at a forum',
      'Train your successor',
      'Reflect on your years in the crew',
    ],
  },
];
