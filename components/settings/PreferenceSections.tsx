import { ChipGroup } from '@/components/ui/ChipGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSetUnits } from '@/hooks/account/use-set-units';
import { useAppStore } from '@/hooks/use-app-services';
import { useUnitSystem } from '@/hooks/use-formats';
import { strings } from '@/libs/i18n/strings';
import { formatDistance } from '@/libs/units/units';

const { units: unitTexts, appearance: appearanceTexts } = strings.settings;

const UNIT_OPTIONS = (['auto', 'metric', 'imperial'] as const).map((value) => ({
  value,
  label: unitTexts[value],
}));
const APPEARANCE_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: appearanceTexts[value],
}));
const EXAMPLE_METERS = { near: 120, far: 2400 };

export function PreferenceSections() {
  const { units, appearance, setAppearance } = useAppStore('settings', (state) => state);
  const setUnits = useSetUnits();
  const unitSystem = useUnitSystem();
  return (
    <>
      <Section label={unitTexts.label}>
        <ChipGroup
          label={unitTexts.label}
          options={UNIT_OPTIONS}
          value={units}
          onChange={setUnits}
        />
        <Text variant="small" color="textSecondary">
          {unitTexts.example(
            formatDistance(EXAMPLE_METERS.near, unitSystem),
            formatDistance(EXAMPLE_METERS.far, unitSystem),
          )}
        </Text>
      </Section>
      <Section label={appearanceTexts.label}>
        <ChipGroup
          label={appearanceTexts.label}
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </Section>
    </>
  );
}
