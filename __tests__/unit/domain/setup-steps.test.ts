import { TestSection } from '@/__tests__/support/test-section';
import { listCompletedSetupSteps } from '@/domain/setup-steps';

function createViewWithoutLeaders(createdBy) {
  const view = new TestSection(undefined, { createdBy }).getView();
  return { ...view, members: [view.membership] };
}

test('the leaders step is open while the creator is the only adult', () => {
  expect(listCompletedSetupSteps(createViewWithoutLeaders('C'))).not.toContain('leaders');
});

test('the leaders step stays completed after a hand-over', () => {
  expect(listCompletedSetupSteps(createViewWithoutLeaders('former'))).toContain('leaders');
});
