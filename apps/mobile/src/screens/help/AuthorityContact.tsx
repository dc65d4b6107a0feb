import { StyleSheet } from 'react-native';

import { openLink } from '../../application/deviceActions';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Grow, Panel, Row, Touchable } from '../../components/layout';
import { composeEmail, dial } from '../../device/ui/contact';
import { ignoreFailure } from '../../domain/failure';
import { useTranslation } from '../../i18n/translation';
import { useAuthority } from '../shared/useFreshContent';

type Way = Readonly<{
  name: 'phone' | 'email' | 'website';
  icon: IconName;
  open(value: string): Promise<unknown>;
}>;

const ways: Way[] = [
  { name: 'phone', icon: 'phone-outline', open: dial },
  { name: 'email', icon: 'email-outline', open: composeEmail },
  { name: 'website', icon: 'web', open: openLink },
];

/** Shows nothing until the authority has given a contact. */
export function AuthorityContact() {
  const { t } = useTranslation();
  const authority = useAuthority();
  const given = ways.flatMap((way) => {
    const value = authority[way.name];
    return value ? { ...way, value } : [];
  });
  if (given.length === 0) return null;
  return (
    <>
      <AppText role="heading" size="header">
        {t('help.contact')}
      </AppText>
      <Panel style={styles.contact}>
        <AppText size="strong">{authority.name}</AppText>
        {given.map(({ name, icon, open, value }) => (
          <Touchable
            key={name}
            role="link"
            aria-label={`${t(`help.${name}`)}: ${value}`}
            onPress={() => open(value).catch(ignoreFailure)}
          >
            <Row>
              <AppIcon name={icon} tone="mutedInk" />
              <Grow>
                <AppText tone="action">{`\u2066${value}\u2069`}</AppText>
              </Grow>
            </Row>
          </Touchable>
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ contact: { gap: 6, paddingBottom: 8 } });
