import type { RankDraft } from '@/domain/commands/edit-catalog';

export const TROOP_CATALOG: readonly RankDraft[] = [
  {
    name: 'Newcomer',
    requirementTitles: [
      'Explain the promise and law',
      'Meet your patrol',
      'Show the salute and sign',
      'Tie a reef knot and a hitch',
      'Pack for a day hike',
      'Use the buddy system',
      'Clean and dress a cut',
      'Join an outdoor activity',
    ],
  },
  {
    name: 'Pathfinder',
    requirementTitles: [
      'Tie and use five knots',
      'Pitch a patrol tent',
      'Light a cooking fire',
      'Follow a compass bearing',
      'Treat a minor burn',
      'Use a pocketknife safely',
      'Camp for two nights',
      'Identify ten local species',
      'Give three hours of service',
    ],
  },
  {
    name: 'Voyager',
    requirementTitles: [
      'Plan a route on a map',
      'Hike a full day with a pack',
      'Cook a day of patrol meals',
      'Lash a camp gadget',
      'Build an overnight shelter',
      'Show the recovery position',
      'Show a safe water rescue',
      'Read a weather forecast',
      'Camp without leaving a trace',
      'Teach a skill to a newcomer',
    ],
  },
  {
    name: 'Summit',
    requirementTitles: [
      'Lead a patrol for a term',
      'Plan and run a weekend camp',
      'Complete a two-day journey',
      'Navigate after dark',
      'Build a pioneering project',
      'Practice CPR on a manikin',
      'Write a risk plan for a hike',
      'Lead a service project',
      'Host a campfire evening',
      'Mentor a younger scout',
    ],
  },
];
