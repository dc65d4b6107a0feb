import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppIcon } from '../../components/AppIcon';
import { Grow, Row } from '../../components/layout';
import { statusLooks } from '../../components/StatusChip';
import { leadingEvent, nameOfStep, stepsToCome } from '../../domain/timeline';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { usePalette } from '../../theme/palette';
import { useDepartmentName } from '../shared/useDepartmentName';

export function Timeline({ request }: Readonly<{ request: TrackedRequest }>) {
  const { t, moment } = useTranslation();
  const backgroundColor = usePalette().outline;
  const departmentName = useDepartmentName();
  const shownAbove = leadingEvent(request);

  const past = request.events.map((event) => {
    const name = nameOfStep(event);
    const moved = name === 'assigned' || name === 'reassigned';
    const note = moved ? departmentName(event.departmentId) : event !== shownAbove && event.note;
    return {
      title: t(`step.${name}`),
      when: moment(event.at),
      note,
      look: statusLooks[event.toStatus],
      toCome: false,
    };
  });
  const look = { name: 'circle-outline', tone: 'mutedInk' } as const;
  const future = stepsToCome[request.status].map((name) => ({
    title: t(`step.${name}`),
    when: t('step.toCome'),
    note: null,
    look,
    toCome: true,
  }));

  return (
    <View role="list">
      {[...past, ...future].map(({ title, when, note, toCome, ...step }, index, all) => (
        <Row
          key={index}
          role="listitem"
          accessible
          aria-label={[title, when, note].filter(Boolean).join(', ')}
          style={styles.step}
        >
          <View style={styles.rail}>
            <AppIcon {...step.look} />
            {index < all.length - 1 && <View style={[styles.line, { backgroundColor }]} />}
          </View>
          <Grow style={styles.words}>
            <AppText size={toCome ? 'body' : 'strong'} tone={toCome ? 'mutedInk' : 'ink'}>
              {title}
            </AppText>
            {note && <AppText typed>{note}</AppText>}
            <AppText size="detail" tone="mutedInk">
              {when}
            </AppText>
          </Grow>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center', paddingTop: 2, gap: 2 },
  line: { flex: 1, width: 1 },
  words: { paddingBottom: 12 },
});
