import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useUnsentMessages } from '../../application/outbox/messages';
import { AppText } from '../../components/AppText';
import { AppIcon } from '../../components/AppIcon';
import { Grow, Panel, Row, Touchable } from '../../components/layout';
import { StatusChip } from '../../components/StatusChip';
import { UnreadBadge } from '../../components/UnreadBadge';
import { unreadOf, type TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { serviceIcons } from '../shared/serviceIcons';
import { useDepartmentName } from '../shared/useDepartmentName';

export function RequestRow({ request }: Readonly<{ request: TrackedRequest }>) {
  const { t, moment } = useTranslation();
  const navigation = useNavigation();
  const { id, refNo, type, status } = request;
  const unreadCount = unreadOf(request).length;
  const service = t(`service.${type}.name`);
  const department = useDepartmentName()(request.departmentId);
  const updated = moment(request.updatedAt);
  const unread = unreadCount > 0 && t('tracking.unread', { count: unreadCount });
  const unsent = useUnsentMessages(id).some(({ refusal }) => refusal) && t('tracking.unsent');
  const spoken = [service, refNo, t(`status.${status}`), department, updated, unread, unsent];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RequestDetail', { requestId: id })}
    >
      <Panel style={styles.row}>
        <Row>
          <AppIcon name={serviceIcons[type]} tone="action" />
          <Grow>
            <AppText size="strong">{service}</AppText>
          </Grow>
          <UnreadBadge count={unreadCount} />
        </Row>
        <Row wrap style={styles.spread}>
          <AppText typed>{refNo}</AppText>
          <StatusChip status={status} />
        </Row>
        <Row wrap style={styles.spread}>
          <AppText size="detail" tone="mutedInk">
            {department}
          </AppText>
          <AppText size="detail" tone="mutedInk">
            {updated}
          </AppText>
        </Row>
        {unsent && (
          <AppText size="tag" tone="alarm">
            {unsent}
          </AppText>
        )}
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8 },
  spread: { justifyContent: 'space-between', rowGap: 0 },
});
