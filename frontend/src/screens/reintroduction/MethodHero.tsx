import type { ReactElement } from 'react';

import { PortionsHero } from './PortionsHero';

export function MethodHero(): ReactElement {
  return (
    <PortionsHero
      title="One food, three days"
      subtitle="Find the portion that suits you."
      columns={['Quarter', 'Half', 'Full'].map((amount) => ({ amount, caption: 'portion' }))}
    />
  );
}
