import type { ReactNode } from 'react';
import { ListGroup, ListRow, Section, Text } from '@/components/kit';
import { DEMO_PRODUCTS, UNKNOWN_DEMO_BARCODE } from '../../demoProducts';

const ROWS = [...DEMO_PRODUCTS, { name: 'A product that no catalog has', barcode: UNKNOWN_DEMO_BARCODE }];

export function ProductSection(): ReactNode {
  return (
    <Section
      title="Demo barcodes"
      hint="Copy one into Barcode scan, Type the number. Real products need `npm run catalog:build`."
    >
      <ListGroup>
        {ROWS.map(({ barcode, name }) => (
          <ListRow key={barcode} title={name}>
            <Text selectable color="muted">
              {barcode}
            </Text>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
