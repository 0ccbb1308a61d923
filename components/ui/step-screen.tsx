import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StepScene } from '@/components/art/step-scene';
import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { Column } from './column';
import { Footer } from './footer';
import { PixelHeading } from './pixel-heading';
import { Screen } from './screen';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScrollContent } from './scroll-content';

interface StepScreenProps extends Pick<ScreenHeaderProps, 'onBack' | 'actions'> {
  /** The step's question, in the pixel font. */
  title: string;
  description?: string;
  /** Shows "Step 1 of 2" above the title. */
  step?: { number: number; count: number };
  children: ReactNode;
  footer?: ReactNode;
}

/** One question of a set-up flow, under a pixel scene. */
export function StepScreen({
  title,
  description,
  step,
  children,
  footer,
  ...headerProps
}: StepScreenProps) {
  return (
    <Screen isFullBleed>
      <StepScene>
        <ScreenHeader {...headerProps} />
      </StepScene>
      <ScrollContent contentContainerStyle={styles.content}>
        <Column>
          {step && (
            <AppText variant="label" color="primary">
              Step {step.number} of {step.count}
            </AppText>
          )}
          <PixelHeading>{title}</PixelHeading>
          {!!description && <AppText color="textMuted">{description}</AppText>}
        </Column>
        {children}
      </ScrollContent>
      {!!footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.xl } });
