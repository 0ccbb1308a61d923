import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { SIZE, SPACING } from '@/constants/layout';
import type { IsoDate, Youth } from '@/domain/documents';
import { formatPatrolName } from '@/domain/patrols';
import { getFullName } from '@/domain/text';
import { useSection } from '@/hooks/use-section';
import { joinDetails } from '@/utils/format-name';
import { formatAge } from '@/utils/format-progress';

/** A longer name is set smaller, so that it leaves room for the requirements. */
const MAX_TITLE_LENGTH = 20;

/** The youth's name on the sky of the trail, below the `MapTopBar`. */
export function YouthHeading({ youth, today }: { youth: Youth; today: IsoDate }) {
  const { section, membership } = useSection();
  const name = getFullName(youth);
  return (
    <Row gap="md" style={styles.heading}>
      <Avatar id={youth.id} name={name} />
      <Column gap="xxs" isFlexible>
        <AppText role="heading" variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {name}
        </AppText>
        <AppText variant="label" color="onScene">
          {joinDetails([
            membership.role === 'youth' ? section.name : formatAge(youth.birthDate, today),
            formatPatrolName(youth.patrolName, section.type),
          ])}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SIZE.touchTarget, paddingHorizontal: SPACING.lg },
});
