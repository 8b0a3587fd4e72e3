import type { ComponentProps } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { strings } from '@/libs/i18n/strings';

import { CityRow } from './CityRow';

type CityRowProps = ComponentProps<typeof CityRow>;

interface CitySectionProps extends Omit<CityRowProps, 'city'> {
  cities: CityRowProps['city'][];
}

export function CitySection({ cities, ...rowProps }: CitySectionProps) {
  if (cities.length === 0) return null;
  return (
    <Section label={strings.search.sections[rowProps.variant]}>
      <ListGroup>
        {cities.map((city) => (
          <CityRow key={city.geoId} city={city} {...rowProps} />
        ))}
      </ListGroup>
    </Section>
  );
}
