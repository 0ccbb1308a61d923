/** Creates a troop that has only its coordinator. */
export async function createEmptyTroop(admin) {
  const coordinator = await admin.createUser();
  return { coordinator, sectionId: await admin.createSection(coordinator) };
}
