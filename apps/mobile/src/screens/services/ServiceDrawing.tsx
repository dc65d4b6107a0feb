import { isService } from '@complaints/contracts';

import { Drawing, type DrawingProps } from '../../components/drawing/Drawing';
import { sheet, type Layers } from '../../components/drawing/shapes';
import { serviceEntries } from './entries';

type Props = Partial<Omit<DrawingProps, 'layers'>> & Readonly<{ service: string }>;

const unknownService: Layers = [...sheet(28, 21, 40, 54), ['faint', 'M37 44h22M37 53h22M37 62h13']];

export function ServiceDrawing({ service, size = 'small', neutral }: Props) {
  const layers = isService(service) ? serviceEntries[service].drawing : unknownService;
  return <Drawing layers={layers} size={size} neutral={neutral} />;
}
