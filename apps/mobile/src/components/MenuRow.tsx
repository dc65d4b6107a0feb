import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Grow, Row, Tap } from './layout';

type Props = Readonly<{ glyph: GlyphName; label: string; onPress(): void; danger?: boolean }>;

export function MenuRow({ glyph, label, onPress, danger }: Props) {
  return (
    <Tap aria-label={label} onPress={() => onPress()}>
      <Row>
        <Glyph name={glyph} tone={danger ? 'alarm' : 'mutedInk'} />
        <Grow>
          <Copy tone={danger ? 'alarm' : 'ink'}>{label}</Copy>
        </Grow>
        <Glyph name="chevron-right" tone="mutedInk" />
      </Row>
    </Tap>
  );
}
