import type { RequestSummary } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useHasUnsentMessage } from '../../application/chat';
import { Copy } from '../../components/Copy';
import { Glyph } from '../../components/Glyph';
import { Grow, Panel, Row, Tap } from '../../components/layout';
import { StatusChip } from '../../components/StatusChip';
import { UnreadBadge } from '../../components/UnreadBadge';
import { useWords } from '../../i18n/words';
import { serviceGlyphs } from '../shared/serviceGlyphs';
import { useDepartmentName } from '../shared/useDepartmentName';

export function RequestRow({ request }: Readonly<{ request: RequestSummary }>) {
  const { t, moment } = useWords();
  const navigation = useNavigation();
  const { id, refNo, type, status, unreadCount } = request;
  const service = t(`service.${type}.name`);
  const department = useDepartmentName()(request.departmentId);
  const updated = moment(request.updatedAt);
  const unread = unreadCount > 0 && t('tracking.unread', { count: unreadCount });
  const unsent = useHasUnsentMessage(id) && t('tracking.unsent');
  const spoken = [service, refNo, t(`status.${status}`), department, updated, unread, unsent];
  return (
    <Tap
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RequestDetail', { requestId: id })}
    >
      <Panel style={styles.row}>
        <Row>
          <Glyph name={serviceGlyphs[type]} tone="action" />
          <Grow>
            <Copy size="strong">{service}</Copy>
          </Grow>
          <UnreadBadge count={unreadCount} />
        </Row>
        <Row wrap style={styles.spread}>
          <Copy typed>{refNo}</Copy>
          <StatusChip status={status} />
        </Row>
        <Row wrap style={styles.spread}>
          <Copy size="detail" tone="mutedInk">
            {department}
          </Copy>
          <Copy size="detail" tone="mutedInk">
            {updated}
          </Copy>
        </Row>
        {unsent && (
          <Copy size="tag" tone="alarm">
            {unsent}
          </Copy>
        )}
      </Panel>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8 },
  spread: { justifyContent: 'space-between', rowGap: 0 },
});
