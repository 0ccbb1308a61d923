import { ChoiceGroup } from '@/components/ui/choice-group';
import { LabeledGroup } from '@/components/ui/labeled-group';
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
      <ChoiceGroup label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
    </LabeledGroup>
  );
}
