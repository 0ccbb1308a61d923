import { ChoiceCard } from '@/components/ui/choice-card';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { Row } from '@/components/ui/row';
import { usePreference } from '@/hooks/use-services';

const THEME_OPTIONS = [
  { value: 'system', title: 'System', icon: 'smartphone' },
  { value: 'light', title: 'Light', icon: 'light-mode' },
  { value: 'dark', title: 'Dark', icon: 'dark-mode' },
] as const;

export function ThemeGroup() {
  const [theme, setTheme] = usePreference('theme');
  return (
    <LabeledGroup label="Theme">
      <Row role="radiogroup" aria-label="Theme" align="stretch">
        {THEME_OPTIONS.map(({ value, title, icon }) => (
          <ChoiceCard
            key={value}
            title={title}
            icon={icon}
            isCompact
            isSelected={value === theme}
            onPress={() => setTheme(value)}
          />
        ))}
      </Row>
    </LabeledGroup>
  );
}
