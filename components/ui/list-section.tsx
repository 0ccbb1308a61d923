import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { GroupLabel } from './group-label';

export interface ListSection<Item> {
  key: string;
  title?: string;
  data: readonly Item[];
}

/** The label above a section of a list, or a gap where it has no `title`. */
export function ListSectionHeader({ title }: { title: string | undefined }) {
  return title ? <GroupLabel isListHeader>{title}</GroupLabel> : <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: SPACING.md } });
