import type { FaqItem } from '@complaints/contracts';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { openLink } from '../../application/deviceActions';
import { AppText } from '../../components/AppText';
import { AppIcon } from '../../components/AppIcon';
import { Grow, Panel, Row, Touchable } from '../../components/layout';
import { textStartAlign } from '../../device/ui/direction';
import { ignoreFailure } from '../../domain/failure';
import { withOrderedNumbers } from '../../domain/textDirection';
import { useTranslation } from '../../i18n/translation';
import { typeScale } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const rulesFor = (rtl: boolean): RenderRules => ({
  // An image would be fetched from another host.
  image: () => null,
  text: ({ key, content }, _children, _parents, _styles, inherited) => (
    <Text key={key} style={inherited}>
      {withOrderedNumbers(content, rtl)}
    </Text>
  ),
});

/** Returns false, or the library would also open the link itself, whatever its scheme. */
function followLink(url: string): boolean {
  openLink(url).catch(ignoreFailure);
  return false;
}

type Props = Readonly<{ item: FaqItem; startsOpen: boolean }>;

export function FaqEntry({ item, startsOpen }: Props) {
  const { either, rtl } = useTranslation();
  const palette = usePalette();
  const [open, setOpen] = useState(startsOpen);
  const look = StyleSheet.create({
    body: { ...typeScale.body, color: palette.ink },
    textgroup: { textAlign: textStartAlign(rtl), writingDirection: rtl ? 'rtl' : 'ltr' },
    ordered_list_icon: { writingDirection: rtl ? 'rtl' : 'ltr' },
    list_item: { marginBottom: 6 },
    strong: { ...typeScale.strong, fontWeight: 'normal' },
    link: { color: palette.action },
    code_inline: { backgroundColor: palette.divider, borderWidth: 0, padding: 0 },
  });
  return (
    <Panel style={styles.entry}>
      <Touchable
        aria-expanded={open}
        aria-label={either(item.questionAr, item.questionEn)}
        onPress={() => setOpen(!open)}
      >
        <Row>
          <Grow>
            <AppText size="strong">{either(item.questionAr, item.questionEn)}</AppText>
          </Grow>
          <AppIcon name={open ? 'chevron-up' : 'chevron-down'} tone="mutedInk" />
        </Row>
      </Touchable>
      {open && (
        <Markdown style={look} rules={rulesFor(rtl)} onLinkPress={followLink}>
          {either(item.answerAr, item.answerEn)}
        </Markdown>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ entry: { paddingVertical: 6, gap: 0 } });
