import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StepScene } from '@/components/art/step-scene';
import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';

import { AppText } from './app-text';
import { Column } from './column';
import { Footer } from './footer';
import { PixelHeading } from './pixel-heading';
import { Screen } from './screen';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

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
  const paddingBottom = useBottomInset();
  return (
    <Screen isFullBleed>
      <StepScene>
        <ScreenHeader {...headerProps} />
      </StepScene>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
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
      </ScrollView>
      {!!footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
});
