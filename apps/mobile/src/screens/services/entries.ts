import type { Service } from '@complaints/contracts';
import type { ComponentType } from 'react';

import { box, bubble, circle, type Layers } from '../../components/drawing/shapes';
import { ComplaintForm } from './ComplaintForm';
import { DetaineeForm } from './DetaineeForm';
import type { ServiceFormProps } from './ServiceField';
import { TravelBanForm } from './TravelBanForm';

type ServiceEntry = Readonly<{ Form: ComponentType<ServiceFormProps>; drawing: Layers }>;

const AEROPLANE =
  'M0-17c2 0 2.5 3 2.5 5v6L16 3v3L2.5 2v8l4 3.5v2L0 14l-6.5 1.5v-2l4-3.5V2L-16 6V3l13.5-9v-6c0-2 .5-5 2.5-5z';

/** What the app adds to each service's schema, definition and strings in the contracts. */
export const serviceEntries: Record<Service, ServiceEntry> = {
  complaint: {
    Form: ComplaintForm,
    drawing: [
      ['paper', box(21, 26, 42, 52, 5)],
      ['faint', 'M29 39h9M29 49h9M29 59h26M29 68h17'],
      ['solid', bubble(47, 18, 30, 27, 'left')],
      ['cutout', box(60, 23, 4, 11, 2) + circle(62, 38.5, 2.3)],
    ],
  },
  travelBan: {
    Form: TravelBanForm,
    drawing: [
      ['paper', box(17, 29, 36, 48, 5)],
      ['tinted', circle(35, 48, 11)],
      ['line', 'M24 48h22M35 37c-6 6-6 16 0 22 6-6 6-16 0-22'],
      ['faint', 'M28 68h14'],
      ['solid', AEROPLANE, 'translate(72 33) rotate(45) scale(0.9)'],
    ],
  },
  detainee: {
    Form: DetaineeForm,
    drawing: [
      ['paper', box(20, 20, 42, 54, 5)],
      ['tinted', `${circle(41, 36, 7)}M28 58c0-14 26-14 26 0z`],
      ['faint', 'M29 66h17'],
      ['solid', 'M67 80c-7-8-13-15-13-23a13 13 0 0 1 26 0c0 8-6 15-13 23z'],
      ['cutout', circle(67, 57, 5)],
    ],
  },
};
