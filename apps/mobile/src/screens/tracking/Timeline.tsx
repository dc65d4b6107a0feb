import type { StatusEvent } from '@complaints/contracts';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Grow, Row } from '../../components/layout';
import { statusIcon } from '../../components/StatusChip';
import { leadingEvent, nameOfStep, stepsToCome } from '../../domain/timeline';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { SentFile } from '../files/SentFile';
import { useDepartmentName } from '../shared/useDepartmentName';

/** What happened, as the timeline and the notifications both put it. */
export function useStepOf() {
  const { t } = useTranslation();
  const departmentName = useDepartmentName();
  return ({ type }: TrackedRequest, event: StatusEvent) => ({
    title: t(`step.${nameOfStep(event)}`, { department: departmentName(event.departmentId) }),
    icon: statusIcon({ type, status: event.toStatus }),
  });
}

export function Timeline({ request }: Readonly<{ request: TrackedRequest }>) {
  const { t, moment } = useTranslation();
  const { fill } = usePaletteStyles();
  const stepOf = useStepOf();
  const shownAbove = leadingEvent(request);
  const past = request.events.map((event) => ({ ...stepOf(request, event), event }));
  const future = (stepsToCome[request.status] ?? []).map((name) => ({
    title: t(`step.${name}`),
    icon: { name: 'circle-outline', tone: 'mutedInk' } as const,
    event: null,
  }));

  return (
    <View role="list">
      {[...past, ...future].map(({ title, icon, event }, index, all) => {
        const when = event ? moment(event.at) : t('step.toCome');
        const { note, attachments } = (event !== shownAbove && event) || {};
        return (
          <Row key={index} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <AppIcon {...icon} />
              {index < all.length - 1 && <View style={[styles.line, fill.outline]} />}
            </View>
            <Grow style={styles.words}>
              <View
                role="group"
                accessible
                aria-label={[title, when, note].filter(Boolean).join(', ')}
              >
                <AppText size={event ? 'strong' : 'body'} tone={event ? 'ink' : 'mutedInk'}>
                  {title}
                </AppText>
                <AppText size="detail" tone="mutedInk">
                  {when}
                </AppText>
                {note && <AppText typed>{note}</AppText>}
              </View>
              {attachments?.map((file) => (
                <SentFile key={file.id} file={file} />
              ))}
            </Grow>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center', paddingTop: 2, gap: 2 },
  line: { flex: 1, width: 1 },
  words: { paddingBottom: 12, gap: 4 },
});
