import type { RankDraft } from '@/domain/commands/edit-catalog';

export const PACK_CATALOG: readonly RankDraft[] = [
  {
    name: 'Cub Paw',
    requirementTitles: [
      'Learn the names in your six',
      'Say the pack promise',
      'Show the salute and handshake',
      'Join an opening ceremony',
      'Learn an emergency number',
      'Tie your own neckerchief',
      'Do a good turn at home',
      'Play a team game fairly',
    ],
  },
  {
    name: 'Tracker',
    requirementTitles: [
      'Tie a reef knot',
      'Name five local trees',
      'Follow a trail of signs',
      'Pack a bag for a day out',
      'Clean and cover a small cut',
      'Make a healthy snack',
      'Cross a road safely',
      'Build something from scraps',
      'Sing a campfire song',
    ],
  },
  {
    name: 'Ranger',
    requirementTitles: [
      'Find north with a compass',
      'Read five map symbols',
      'Hike for two hours',
      'Help put up a tent',
      'Spend a night at camp',
      'Grow a plant from seed',
      'Help at a litter pick',
      'Stop a nosebleed',
      'Send a message in code',
    ],
  },
  {
    name: 'Pack Guide',
    requirementTitles: [
      'Welcome a new cub',
      'Lead a game for your six',
      'Teach a friend a knot',
      'Help lay and light a fire',
      'Cook a simple camp meal',
      'Practice an emergency call',
      'Explain how to be safe online',
      'Help with a service project',
      'Visit a troop meeting',
    ],
  },
];
