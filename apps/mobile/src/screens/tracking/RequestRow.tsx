import { statusName } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Grow, Panel, Row, Touchable } from '../../components/layout';
import { ReferenceNumber } from '../../components/ReferenceNumber';
import { StatusChips } from '../../components/StatusChip';
import { UnreadBadge } from '../../components/UnreadBadge';
import { shownStatuses } from '../../domain/timeline';
import { unreadOf, type TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { GAP } from '../../theme/metrics';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { ServiceDrawing } from '../services/ServiceDrawing';
import { useRequestTitle } from '../services/useRequestTitle';
import { useDepartmentName } from '../shared/useDepartmentName';
import { useUnsentNote } from './useUnsentNote';

export function RequestRow({ request }: Readonly<{ request: TrackedRequest }>) {
  const { t, moment, language } = useTranslation();
  const { edge } = usePaletteStyles();
  const navigation = useNavigation();
  const { id, refNo, type, status } = request;
  const { name, subject } = useRequestTitle(request);
  const department = useDepartmentName()(request.departmentId);
  const updated = moment(request.updatedAt);
  const count = unreadOf(request).length;
  const asking = status === 'needsInfo';
  const unsent = useUnsentNote(id);
  const note = unsent?.text ?? (asking && t('tracking.needsReply'));
  const unread = count > 0 && t('tracking.unread', { count });
  const statuses = shownStatuses(request).map((status) => statusName({ type, status }, language));
  const spoken = [name, subject, refNo, ...statuses, department, updated];
  return (
    <Touchable
      aria-label={[...spoken, unread, note].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RequestDetail', { requestId: id })}
    >
      <Panel style={[styles.row, asking ? edge.attention : edge.panel]}>
        <Row>
          <ServiceDrawing service={type} />
          <Grow>
            <AppText size="strong">{name}</AppText>
            {subject && (
              <AppText size="compact" typed pageAligned>
                {subject}
              </AppText>
            )}
          </Grow>
          <UnreadBadge count={count} />
        </Row>
        <Row wrap style={styles.spread}>
          <StatusChips request={request} />
          <ReferenceNumber size="compact">{refNo}</ReferenceNumber>
        </Row>
        {note && (
          <AppText size="tag" tone={unsent?.tone ?? 'attention'}>
            {note}
          </AppText>
        )}
        <Row wrap style={styles.spread}>
          <AppText size="detail" tone="mutedInk">
            {department}
          </AppText>
          <AppText size="detail" tone="mutedInk">
            {updated}
          </AppText>
        </Row>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: GAP, gap: 8, borderWidth: 2 },
  spread: { justifyContent: 'space-between', rowGap: 4 },
});
