/** Returns the root navigation state that shows a section above the picker. Pass it to `reset`. */
export function createSectionState(sectionId: string) {
  return {
    index: 1,
    routes: [{ name: 'Home' as const }, { name: 'Section' as const, params: { sectionId } }],
  };
}
