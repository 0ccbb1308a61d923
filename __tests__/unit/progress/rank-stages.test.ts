import { buildCatalog } from '@/domain/catalog';
import { listStages } from '@/domain/rank-stages';

const RANKS = ['Newcomer', 'Retired', 'Pathfinder', 'Voyager'].map((name, order) => ({
  id: name,
  name,
  order,
  archived: name === 'Retired',
}));

function describeStages(currentRankIndex: number) {
  const stages = listStages(buildCatalog(RANKS, []), RANKS[currentRankIndex]);
  return stages.map(({ name, status }) => `${name} ${status}`);
}

test('the active ranks are passed, current or upcoming', () => {
  expect(describeStages(2)).toEqual(['Newcomer passed', 'Pathfinder current', 'Voyager upcoming']);
});

test('an archived rank stays on the trail of a youth who holds it', () => {
  expect(describeStages(1)).toContain('Retired current');
});
