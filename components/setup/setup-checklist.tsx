import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { THEMES } from '@/constants/theme';
import { ThemeContext, ToneContext } from '@/contexts/theme-context';
import { SETUP_STEPS, type SetupStep } from '@/domain/setup-steps';
import { useSetupChecklist } from '@/hooks/use-setup-checklist';

const STEP_APPEARANCES: Record<SetupStep, { label: string; icon: IconName }> = {
  ranks: { label: 'Ranks', icon: 'flag' },
  youth: { label: 'Youth', icon: 'groups' },
  leaders: { label: 'Leaders', icon: 'person-add' },
};

interface StepButtonProps {
  step: SetupStep;
  isCompleted: boolean;
  onPress: () => void;
}

function StepButton({ step, isCompleted, onPress }: StepButtonProps) {
  const { label, icon } = STEP_APPEARANCES[step];
  return (
    <Touchable
      aria-label={`Set up ${step}${isCompleted ? ', done' : ''}`}
      onPress={() => onPress()}
      style={styles.step}
    >
      {/* The pastel card is light in both themes. */}
      <ThemeContext value={THEMES.light}>
        <ToneContext value={undefined}>
          <Icon
            name={isCompleted ? 'check-circle' : icon}
            color={isCompleted ? 'success' : 'primary'}
          />
          <AppText variant="label" color={isCompleted ? 'textMuted' : 'text'}>
            {label}
          </AppText>
        </ToneContext>
      </ThemeContext>
    </Touchable>
  );
}

interface SetupChecklistProps {
  onOpenRanks: () => void;
  onOpenYouth: () => void;
  onOpenLeaders: () => void;
}

/** Renders nothing once it is completed or dismissed, or for anyone but the coordinator. */
export function SetupChecklist({ onOpenRanks, onOpenYouth, onOpenLeaders }: SetupChecklistProps) {
  const checklist = useSetupChecklist();
  if (!checklist) return null;

  const { completedSteps, dismiss } = checklist;
  const handlerByStep = { ranks: onOpenRanks, youth: onOpenYouth, leaders: onOpenLeaders };
  return (
    <Card tone="violet" style={styles.card}>
      <Row style={styles.header}>
        <AppText role="heading" variant="name" style={styles.title}>
          Get set up
        </AppText>
        <AppText variant="label">
          {completedSteps.length} of {SETUP_STEPS.length}
        </AppText>
        <IconButton icon="close" label="Hide the checklist" onPress={dismiss} />
      </Row>
      <Row align="stretch" isWrapping>
        {SETUP_STEPS.map((step) => (
          <StepButton
            key={step}
            step={step}
            isCompleted={completedSteps.includes(step)}
            onPress={handlerByStep[step]}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
  header: { marginRight: -SPACING.md },
  title: { flex: 1 },
  step: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: THEMES.light.colors.surface,
  },
});
